import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { BMI_BANDS, scalePosition } from '@/domain/bmi';
import { BMI_FILLS } from '@/theme/palette';

const MARKER = 22;
const LABEL_WIDTH = 48;

const percent = (share: number): DimensionValue => `${share * 100}%`;

export function BmiBar({ bmi }: { bmi: number }): ReactElement {
  const palette = usePalette();
  const { format } = useLocale();
  return (
    <View aria-hidden style={styles.bar}>
      {BMI_BANDS.map(({ category, min, max }, index) => (
        <View key={category} style={{ width: percent(scalePosition(max) - scalePosition(min)) }}>
          <View style={[styles.band, { backgroundColor: BMI_FILLS[category] }]} />
          {index > 0 && (
            <Text size="caption" tone="muted" centered maxScale={1.3} style={styles.edge}>
              {format.short(min)}
            </Text>
          )}
        </View>
      ))}
      <View
        style={[
          styles.marker,
          { left: percent(scalePosition(bmi)), backgroundColor: palette.ink, borderColor: palette.card },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginVertical: 8 },
  band: { height: 10, marginVertical: 6, marginHorizontal: 1, borderRadius: 5 },
  edge: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: MARKER,
    borderWidth: 4,
  },
});
