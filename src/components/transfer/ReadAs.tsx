import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowButton, RowGroup } from '@/components/ui/Row';
import { Footnote, SectionLabel } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { Choice } from '@/domain/transfer/reading/choices';
import type { Reading } from '@/domain/transfer/reading/readAs';

import { ChoiceOptions } from './ChoiceOptions';
import { useOptionText } from './useOptionText';

interface Props {
  reading: Reading;
  onAnswer: (choice: Choice, id: string) => void;
}

/** Three short values, or the start of one long one. */
function firstOf(examples: readonly string[]): string | undefined {
  const all = examples.join(', ');
  return all.length <= 24 ? all : examples[0]?.slice(0, 40);
}

/** Every decision that the reading rests on. A tap shows its other options. */
export function ReadAs({ reading: { choices, unused }, onAnswer }: Props): ReactElement {
  const { t } = useLocale();
  const textOf = useOptionText();
  const [open, setOpen] = useState<string>();
  const names = unused.map(
    ({ id, heading, places: [place = 0] }) => textOf({ id, title: heading, column: place + 1 }).title,
  );

  function row(choice: Choice): ReactElement {
    const { key, topic, options, chosen = '', example } = choice;
    const option = options.find(({ id }) => id === chosen) ?? { id: chosen };
    return (
      <View key={key}>
        <RowButton
          title={t(`transfer.topics.${topic}.title`)}
          caption={option.examples ? firstOf(option.examples) : example}
          value={textOf(option).title}
          expanded={open === key}
          onPress={() => setOpen(open === key ? undefined : key)}
        />
        {open === key && (
          <View style={styles.options}>
            <ChoiceOptions
              inset
              choice={choice}
              onAnswer={(id) => {
                setOpen(undefined);
                if (id !== chosen) onAnswer(choice, id);
              }}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <SectionLabel title={t('transfer.readAs')} />
      <RowGroup>{choices.map(row)}</RowGroup>
      {names.length > 0 && <Footnote text={t('transfer.notUsed', { columns: names.join(', ') })} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingBottom: 12 },
});
