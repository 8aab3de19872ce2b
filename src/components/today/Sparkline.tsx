import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { DayValue } from '@/domain/days';
import { boundsOf } from '@/domain/valueAxis';

const WIDTH = 60;
const HEIGHT = 26;
const INSET = 2;
/** In kg or cm: a smaller swing is drawn as small, not stretched over the whole height. */
const LEAST_SPAN = 1;

export function Sparkline({
  days,
  color,
}: {
  days: readonly DayValue[];
  color: string;
}): ReactElement | null {
  if (days.length < 2) return null;
  const dates = boundsOf(days.map(({ day }) => day));
  const { min, max } = boundsOf(days.map(({ value }) => value));
  const points = days.flatMap(({ day, value }) => [
    INSET + ((day - dates.min) / (dates.max - dates.min)) * (WIDTH - INSET * 2),
    HEIGHT / 2 - ((value - (min + max) / 2) / Math.max(LEAST_SPAN, max - min)) * (HEIGHT - INSET * 2),
  ]);
  return (
    <View aria-hidden style={styles.box}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, maxWidth: WIDTH },
});
