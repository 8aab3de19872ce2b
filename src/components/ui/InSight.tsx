import {
  createContext,
  use,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type ScrollView, type ViewProps } from 'react-native';

import { CARD_GAP } from '@/theme/layout';

const RevealContext = createContext<((part: View) => void) | null>(null);

/** What a scroll view holds, so that a part of it can ask to be seen. */
export function ScrollContent({
  scroll,
  ...rest
}: ViewProps & { scroll: RefObject<ScrollView | null> }): ReactElement {
  const content = useRef<View>(null);
  function reveal(part: View): void {
    if (content.current)
      part.measureLayout(content.current, (_left, top) =>
        scroll.current?.scrollTo({ y: Math.max(0, top - CARD_GAP), animated: false }),
      );
  }
  return (
    <RevealContext value={reveal}>
      <View ref={content} collapsable={false} {...rest} />
    </RevealContext>
  );
}

/** Scrolls into view each time that `cue` takes a new value. */
export function InSight({ cue, children }: PropsWithChildren<{ cue: unknown }>): ReactElement {
  const reveal = use(RevealContext);
  const part = useRef<View>(null);
  useEffect(() => {
    if (cue && part.current) reveal?.(part.current);
  }, [cue, reveal]);
  return (
    <View ref={part} collapsable={false}>
      {children}
    </View>
  );
}
