import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { onKeys } from '@/components/ui/keys';
import { useGroundTap } from '@/components/ui/TabPage';
import { useLocale } from '@/context/locale';
import type { Day } from '@/domain/days';
import type { Plot } from '@/domain/plot';
import { nearestStop, type Stop } from '@/domain/progress';
import { haptics } from '@/services/haptics';
import { acceptTap } from '@/services/taps';

import type { Progress } from '../useProgress';
import { Readout } from './Readout';
import { useReadout } from './useReadout';

interface Props {
  progress: Progress;
  plot: Plot;
  /** What a screen reader hears for the chart. */
  label: string;
  onOpen: (stop: Stop) => void;
}

/**
 * A tap or a sideways drag reads out the nearest real point; a tap on that point again, or beside the chart, puts the
 * readout away. An upward drag is left to the scroll view.
 */
export function Scrubber({ progress, plot, label, onOpen }: Props): ReactElement {
  const { t } = useLocale();
  const { stops, metric, series } = progress;
  const linesOf = useReadout(progress);
  // The readout stays through a refresh of the same chart, but not into another one.
  const chart = [metric, series.range.from, series.range.to].join();
  const [touched, setTouched] = useState<{ chart: string; from?: Day }>();
  const stop = stops.find(({ from }) => touched?.chart === chart && touched.from === from);

  useGroundTap(() => setTouched(undefined));
  useEffect(() => {
    if (touched) haptics.tick();
  }, [touched]);

  const gesture = useMemo(() => {
    function touch(x: number, toggle: boolean): void {
      const from = nearestStop(stops, plot.dayAt(x))?.from;
      setTouched((held) =>
        held?.chart !== chart || held.from !== from ? { chart, from } : toggle ? undefined : held,
      );
    }
    const drag = ({ x }: { x: number }): void => touch(x, false);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('scrub')
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onStart(drag)
        .onUpdate(drag),
      Gesture.Tap()
        .runOnJS(true)
        .withTestId('chart-tap')
        .maxDistance(10)
        .maxDuration(5000)
        .onEnd(({ x, absoluteX, absoluteY }) => {
          if (acceptTap({ x: absoluteX, y: absoluteY })) touch(x, true);
        }),
    );
  }, [chart, plot, stops]);

  function step(by: number): void {
    const next = stop ? stops[stops.indexOf(stop) + by] : stops.at(-1);
    if (!next) return;
    setTouched({ chart, from: next.from });
    AccessibilityInfo.announceForAccessibility(linesOf(next).join('. '));
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={label}
          tabIndex={0}
          onStartShouldSetResponder={() => true}
          accessibilityActions={[
            { name: 'previous', label: t('progress.previousPoint') },
            { name: 'next', label: t('progress.nextPoint') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'next' ? 1 : -1)}
          {...onKeys({
            ArrowLeft: () => step(-1),
            ArrowRight: () => step(1),
            Enter: () => stop && onOpen(stop),
            Escape: () => setTouched(undefined),
          })}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {stop && (
        <Readout
          progress={progress}
          plot={plot}
          stop={stop}
          lines={linesOf(stop)}
          onOpen={() => onOpen(stop)}
        />
      )}
    </>
  );
}
