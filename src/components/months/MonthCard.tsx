import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { CardButton } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import type { MonthFigures } from '@/hooks/data/readings';
import type { Quantity } from '@/locales/quantity';

interface Props {
  month: MonthFigures;
  quantity: Quantity;
  disabled: boolean;
  onPress: () => void;
}

export function MonthCard({
  month: { from, average, entries },
  quantity,
  disabled,
  onPress,
}: Props): ReactElement {
  const { t, format } = useLocale();
  const palette = usePalette();
  const count = entries > 0 ? t('common.entries', { count: entries }) : t('months.none');
  return (
    <CardButton
      label={[format.monthHeading(from), average && quantity.text(average), count].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.card,
        { borderColor: disabled ? palette.hairline : palette.card },
        disabled && styles.empty,
      ]}
    >
      <Text size="small" weight="semibold" tone={disabled ? 'muted' : 'ink'}>
        {format.month(from)}
      </Text>
      {average ? (
        <Amount size="title" parts={quantity.parts(average)} />
      ) : (
        <Text size="title" tone="muted">
          {t('common.noValue')}
        </Text>
      )}
      <Text size="caption" tone="muted">
        {count}
      </Text>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, paddingVertical: 11, paddingLeft: 11, paddingRight: 2, borderWidth: 1 },
  empty: { backgroundColor: 'transparent', boxShadow: 'none' },
});
