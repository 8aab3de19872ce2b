import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import type { Answers, Choice, Topic } from '@/domain/transfer/reading/choices';

import { ChoiceOptions } from './ChoiceOptions';

const WHY: Partial<Record<Topic, 'sheet' | 'continues' | 'people' | 'jumps'>> = {
  sheet: 'sheet',
  continues: 'continues',
  person: 'people',
  level: 'people',
  bodyWeights: 'jumps',
};

interface Props {
  choices: Choice[];
  answers: Answers;
  onAnswer: (choice: Choice, id: string) => void;
}

/** What the file leaves open. One that is answered stays in its place until all are. */
export function Questions({ choices, answers, onAnswer }: Props): ReactElement[] {
  const { t } = useLocale();
  return choices
    .filter(({ asked }) => asked)
    .map((choice) => {
      const { key, topic, example = '' } = choice;
      return (
        <View key={key} style={styles.question}>
          <Text heading={2} size="title" weight="bold">
            {t(`transfer.topics.${topic}.question`, { example })}
          </Text>
          <Text size="small" tone="muted">
            {t(`transfer.why.${WHY[topic] ?? (example ? 'unsaid' : 'column')}`, { example })}
          </Text>
          <ChoiceOptions choice={choice} answer={answers[key]} onAnswer={(id) => onAnswer(choice, id)} />
        </View>
      );
    });
}

const styles = StyleSheet.create({
  question: { gap: 8, paddingBottom: 12 },
});
