import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Input } from '@/components/ui/Input';
import { OptionCard } from '@/components/ui/OptionCard';
import { RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { yearOf } from '@/domain/days';
import { parseDecimal } from '@/domain/decimal';
import type { Choice } from '@/domain/transfer/reading/choices';
import { FIRST_YEAR } from '@/domain/validation';

import { useOptionText } from './useOptionText';

interface Props {
  choice: Choice;
  /** Shows at once, while the file is still being read that way. */
  answer?: string;
  inset?: boolean;
  onAnswer: (id: string) => void;
}

export function ChoiceOptions({
  choice: { topic, options, chosen, example = '' },
  answer = chosen,
  inset,
  onAnswer,
}: Props): ReactElement {
  const { t, today } = useLocale();
  const textOf = useOptionText();

  function typeYear(text: string): void {
    const year = parseDecimal(text) ?? 0;
    if (Number.isInteger(year) && year >= FIRST_YEAR && year <= yearOf(today)) onAnswer(String(year));
  }

  return (
    <View style={styles.options}>
      <View
        role="radiogroup"
        aria-label={t(`transfer.topics.${topic}.question`, { example })}
        style={styles.options}
      >
        {options.map((option) => (
          <OptionCard
            key={option.id}
            {...textOf(option)}
            inset={inset}
            checked={option.id === answer}
            onPress={() => onAnswer(option.id)}
          />
        ))}
      </View>
      {topic === 'year' && (
        <RowGroup>
          <Input
            label={t('months.year')}
            placeholder={t('transfer.otherYear')}
            inputMode="numeric"
            onChangeText={typeYear}
            style={styles.year}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  year: { minHeight: 54 },
});
