import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { report } from '@/services/report';

import { Fault } from './Fault';

interface State {
  cause: string | null;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { cause: null };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: String(error) };
  }

  override componentDidCatch(error: Error): void {
    report('drawing a screen', error);
  }

  override render(): ReactNode {
    return this.state.cause !== null ? (
      <Fault fault="crash" cause={this.state.cause} onRetry={() => this.setState({ cause: null })} />
    ) : (
      this.props.children
    );
  }
}
