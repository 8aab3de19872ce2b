import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import type { BmiCategory } from '@/domain/bmi';
import { RADIUS } from '@/theme/layout';
import { BMI_FILLS } from '@/theme/palette';

import { Text } from './Text';

/** Always neutral: a gain is not bad news, nor a loss good. */
export function ChangePill({ text }: { text: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.change, { backgroundColor: palette.fill }]}>
      <Text size="caption" weight="semibold">
        {text}
      </Text>
    </View>
  );
}

export function CategoryPill({ category }: { category: BmiCategory }): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <View style={[styles.category, { backgroundColor: palette.bmiWash[category] }]}>
      <Text size="small" weight="semibold" style={{ color: palette.bmiText[category] }}>
        {t(`categories.${category}`)}
      </Text>
    </View>
  );
}

export function CategoryDot({ category, size = 8 }: { category: BmiCategory; size?: number }): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: size, backgroundColor: BMI_FILLS[category] }} />
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADIUS.pill },
  category: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: RADIUS.pill },
});
