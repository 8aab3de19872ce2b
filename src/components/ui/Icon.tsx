import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { METRICS, type Metric } from '@/domain/metrics';
import { RADIUS } from '@/theme/layout';
import { TINTS, wash, type Tint } from '@/theme/palette';

import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 18, tone = 'ink', color }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}

export function IconDisc({
  icon,
  tint,
  size = 32,
}: {
  icon: IconName;
  tint: Tint;
  size?: number;
}): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: wash(tint) }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={TINTS[tint]} />
    </View>
  );
}

export function MetricDisc({ metric, size }: { metric: Metric; size?: number }): ReactElement {
  return <IconDisc icon={METRICS[metric].icon} tint={METRICS[metric].tint} size={size} />;
}

export function IconTile(props: Omit<Props, 'size'>): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.disc, styles.tile, { backgroundColor: palette.fill }]}>
      <Icon size={17} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  tile: { width: 32, height: 32, borderRadius: RADIUS.tile },
});
