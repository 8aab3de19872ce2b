import type { ReactElement } from 'react';

import { TextCard } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import type { Question } from '@/domain/transfer/scan';
import { UNIT_SYMBOLS } from '@/locales/metrics';
import { transfer } from '@/locales/transfer';

type Option = Question['options'][number];

const TITLES = { ...UNIT_SYMBOLS, ...transfer.orders };

interface Props {
  question: Question;
  answer: Option | undefined;
  onAnswer: (option: Option) => void;
}

export function QuestionCard({
  question: { about, options, example },
  answer,
  onAnswer,
}: Props): ReactElement {
  const title = transfer.questions[about];
  return (
    <TextCard title={title} detail={transfer.example(example)}>
      <Segmented
        label={title}
        options={options}
        value={answer}
        onChange={onAnswer}
        titleOf={(option) => TITLES[option]}
      />
    </TextCard>
  );
}
