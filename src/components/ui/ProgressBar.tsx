import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { round } from '@/domain/rounding';

export function ProgressBar({ label, done }: { label: string; done: number }): ReactElement {
  const palette = usePalette();
  const percent = round(done * 100, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: 2 },
});
