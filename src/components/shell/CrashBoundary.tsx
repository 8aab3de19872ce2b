import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Fault } from './Fault';

interface State {
  crashed: boolean;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Fault fault="crash" onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
