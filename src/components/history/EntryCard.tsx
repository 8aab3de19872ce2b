import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { CardButton } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { onKeys } from '@/components/ui/keys';
import { CategoryDot, ChangePill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { bmiOf } from '@/domain/bmi';
import { dayOf } from '@/domain/days';
import { leadingField, type HistoryEntry } from '@/domain/history';
import { useEntryText } from '@/hooks/useEntryText';
import { useQuantity } from '@/hooks/useQuantity';

import { NoteLine } from './NoteLine';

interface Props {
  item: HistoryEntry;
  search?: string;
  onPress: () => void;
  onDelete: () => void;
}

export function EntryCard({ item: { entry, previous }, search, onPress, onDelete }: Props): ReactElement {
  const { t, format, today: currentDay } = useLocale();
  const { heightCm } = useProfile();
  const textOf = useEntryText();
  const { when, values, waist, note } = textOf(entry);

  const field = leadingField(entry);
  const weighed = field === 'weightKg';
  const quantity = useQuantity(weighed ? 'weight' : 'waist');
  const value = entry[field] ?? 0;
  const change = previous !== null && quantity.change(previous, value);
  const ahead = dayOf(entry.takenAt) > currentDay && t('history.ahead');
  const bmi = weighed && bmiOf(value, heightCm);
  const bmiText =
    bmi && `${t('metrics.bmi')} ${format.number(bmi.value, 1)} · ${t(`categories.${bmi.category}`)}`;

  return (
    <CardButton
      label={[when, values, bmiText, change && t('today.change', { change }), ahead, note]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      {...onKeys({ Delete: onDelete })}
      style={styles.card}
    >
      <Spread>
        <Text size="caption" tone="muted" style={styles.shrink}>
          {when}
        </Text>
        {bmi && (
          <View style={styles.marked}>
            <CategoryDot category={bmi.category} />
            <Text size="caption" tone="muted" style={styles.shrink}>
              {bmiText}
            </Text>
          </View>
        )}
      </Spread>
      <Spread>
        <View style={styles.values}>
          <Amount
            size="title"
            parts={quantity.parts(value)}
            note={weighed ? undefined : t('history.waist')}
          />
          {weighed && waist ? (
            <Text size="small" tone="muted">
              {waist}
            </Text>
          ) : null}
        </View>
        {change ? <ChangePill text={change} /> : null}
      </Spread>
      {ahead ? (
        <View style={styles.marked}>
          <Icon name="time-outline" size={14} />
          <Text size="caption" weight="semibold" style={styles.shrink}>
            {ahead}
          </Text>
        </View>
      ) : null}
      {entry.note ? <NoteLine note={entry.note} search={search} /> : null}
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 3, boxShadow: 'none' },
  values: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  marked: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  shrink: { flexShrink: 1 },
});
