import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** For what lies below the first screenful, or draws nothing. */
export function AfterFirstPaint({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
