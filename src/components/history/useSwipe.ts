import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SWIPE_WIDTH = 92;
const SETTLE = { duration: 160 };
const FLICK_SECONDS = 0.08;

type Phase = 'closed' | 'moving' | 'open';

interface Swipe {
  gesture: PanGesture;
  offset: SharedValue<number>;
  phase: Phase;
  close(): void;
}

let lastSwiped: Pick<Swipe, 'offset' | 'close'> | undefined;

/** One row is open at a time. */
function closeAllBut(row: Pick<Swipe, 'offset' | 'close'>): void {
  if (lastSwiped?.offset !== row.offset) lastSwiped?.close();
  lastSwiped = row;
}

/** One pan and one shared value a row, which is a fraction of what gesture-handler's Swipeable mounts. */
export function useSwipe(rowKey: string): Swipe {
  const offset = useSharedValue(0);
  // FlashList hands a row's component on to other rows, open or not.
  const [phase, setPhase] = useState<Phase>('closed');
  const [ownKey, setOwnKey] = useState(rowKey);
  if (ownKey !== rowKey) {
    setOwnKey(rowKey);
    setPhase('closed');
  }
  useLayoutEffect(() => offset.set(0), [offset, rowKey]);

  const { gesture, close } = useMemo(() => {
    // A timer, not the animation's end, which under reduced motion comes before a mouse swipe's click.
    const settle = (next: Phase): void => {
      offset.set(withTiming(next === 'open' ? -SWIPE_WIDTH : 0, SETTLE));
      setTimeout(() => setPhase(next), SETTLE.duration);
    };
    const shut = (): void => settle('closed');
    const start = (): void => {
      closeAllBut({ offset, close: shut });
      setPhase('moving');
    };
    return {
      close: shut,
      gesture: Gesture.Pan()
        .withTestId(`swipe-${rowKey}`)
        .activeOffsetX([-10, 10])
        .failOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(start))
        .onChange(({ changeX }) => offset.set(Math.min(0, Math.max(-SWIPE_WIDTH, offset.get() + changeX))))
        .onEnd(({ velocityX }) => {
          scheduleOnRN(
            settle,
            offset.get() + velocityX * FLICK_SECONDS < -SWIPE_WIDTH / 2 ? 'open' : 'closed',
          );
        }),
    };
  }, [offset, rowKey]);

  return { gesture, offset, phase, close };
}
