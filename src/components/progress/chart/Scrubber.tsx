import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { onKeys } from '@/components/ui/keys';
import { useGroundTap } from '@/components/ui/TabPage';
import { nearestPoint, type Point } from '@/domain/series';
import { haptics } from '@/services/haptics';
import { acceptTap } from '@/services/taps';

import type { Progress } from '../useProgress';
import type { Plot } from './plot';
import { Readout } from './Readout';

interface Props {
  progress: Progress;
  plot: Plot;
  /** What a screen reader hears for the chart. */
  label: string;
}

/**
 * A tap or a sideways drag reads out the nearest real point; a tap on that point again, or beside the chart, puts the
 * readout away. An upward drag is left to the scroll view.
 */
export function Scrubber({ progress, plot, label }: Props): ReactElement {
  const { points } = progress.series;
  const [touched, setTouched] = useState<Point | null>(null);
  const point = touched && points.includes(touched) ? touched : null;

  useGroundTap(() => setTouched(null));
  useEffect(() => {
    if (point) haptics.tick();
  }, [point]);

  const gesture = useMemo(() => {
    const touch = ({ x }: { x: number }): void => setTouched(nearestPoint(points, plot.dayAt(x)));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('scrub')
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onStart(touch)
        .onUpdate(touch),
      Gesture.Tap()
        .runOnJS(true)
        .withTestId('chart-tap')
        .maxDistance(10)
        .maxDuration(5000)
        .onEnd(({ x, absoluteX, absoluteY }) => {
          const nearest = nearestPoint(points, plot.dayAt(x));
          if (acceptTap({ x: absoluteX, y: absoluteY }))
            setTouched((held) => (held === nearest ? null : nearest));
        }),
    );
  }, [plot, points]);

  const step = (by: number) => (): void =>
    setTouched((point ? points[points.indexOf(point) + by] : points.at(-1)) ?? point);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        tabIndex={0}
        onStartShouldSetResponder={() => true}
        {...onKeys({ ArrowLeft: step(-1), ArrowRight: step(1), Escape: () => setTouched(null) })}
        style={StyleSheet.absoluteFill}
      >
        {point && <Readout progress={progress} plot={plot} point={point} />}
      </View>
    </GestureDetector>
  );
}
