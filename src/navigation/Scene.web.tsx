import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren, ReactElement } from 'react';

import { CrashBoundary } from '@/components/shell/CrashBoundary';

/** A covered screen is out of the keyboard's reach, but keeps its layout and so its scroll position. */
export function Scene({ children }: PropsWithChildren): ReactElement {
  return (
    <div style={{ ...FILL, visibility: useIsFocused() ? 'inherit' : 'hidden' }}>
      <CrashBoundary>{children}</CrashBoundary>
    </div>
  );
}

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
