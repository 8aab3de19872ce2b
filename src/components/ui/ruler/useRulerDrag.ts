import { useCallback, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds } from '@/domain/model';

import { TICK_GAP } from './scale';

/** In points a second. A slower release means "here", not "onwards". */
const FLICK_SPEED = 350;
const GLIDE_SECONDS = 0.18;

interface RulerDrag {
  gesture: PanGesture;
  /** In ticks. */
  position: SharedValue<number>;
}

/** The ruler follows `tick` at rest, and reports each tick that it passes while a finger or a flick moves it. */
export function useRulerDrag(tick: number, { min, max }: Bounds, onTick: (tick: number) => void): RulerDrag {
  const position = useSharedValue(tick);
  const moving = useSharedValue(false);
  const reported = useRef<number | null>(null);
  const latestOnTick = useRef(onTick);

  useEffect(() => {
    latestOnTick.current = onTick;
  });

  const report = useCallback((passed: number) => {
    reported.current = passed;
    latestOnTick.current(passed);
  }, []);

  // A value that the ruler did not report was typed or cleared, and stops any glide.
  useLayoutEffect(() => {
    if (tick === reported.current) return;
    reported.current = null;
    moving.set(false);
    position.set(tick);
  }, [moving, position, tick]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (current, previous) => {
      if (moving.get() && previous !== null && current !== previous) scheduleOnRN(report, current);
    },
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-4, 4])
        .failOffsetY([-14, 14])
        .onBegin(() => {
          position.set(Math.round(position.get()));
          moving.set(true);
        })
        .onChange(({ changeX }) =>
          position.set(Math.min(max, Math.max(min, position.get() - changeX / TICK_GAP))),
        )
        .onEnd(({ velocityX }) => {
          const glide = Math.abs(velocityX) < FLICK_SPEED ? 0 : (velocityX * GLIDE_SECONDS) / TICK_GAP;
          const rest = Math.min(max, Math.max(min, Math.round(position.get() - glide)));
          position.set(withTiming(rest, { duration: glide ? 550 : 120, easing: Easing.out(Easing.cubic) }));
        }),
    [max, min, moving, position],
  );

  return { gesture, position };
}
