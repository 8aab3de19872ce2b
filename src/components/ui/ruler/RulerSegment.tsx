import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/context/theme';

import { Text } from '../Text';
import { TICK_GAP, TICK_HEIGHT } from './scale';

interface Props {
  firstTick: number;
  count: number;
  markEvery: number;
  dimmed: boolean;
  label: string;
}

const LABEL_WIDTH = 96;
const stroke = (index: number, length: number): string =>
  `M${index * TICK_GAP + 1} ${TICK_HEIGHT - 1}v-${length}`;

/** One labelled tick and the short ones after it. */
export const RulerSegment = memo(function RulerSegment({
  firstTick,
  count,
  markEvery,
  dimmed,
  label,
}: Props): ReactElement {
  const palette = usePalette();
  const short = Array.from({ length: count - 1 }, (_, index) =>
    stroke(index + 1, (index + 1) % markEvery ? 15 : 26),
  );
  return (
    <View style={[styles.segment, { left: firstTick * TICK_GAP - 1 }]}>
      <Svg width={count * TICK_GAP} height={TICK_HEIGHT} opacity={dimmed ? 0.45 : 1}>
        <Path
          d={short.join('')}
          stroke={palette.muted}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path d={stroke(0, TICK_HEIGHT - 2)} stroke={palette.ink} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      <Text size="caption" tone="muted" centered maxScale={1.3} selectable={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  segment: { position: 'absolute', top: 0 },
  label: { width: LABEL_WIDTH, marginLeft: 1 - LABEL_WIDTH / 2, marginTop: 5 },
});
