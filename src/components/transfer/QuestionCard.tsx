import type { ReactElement } from 'react';

import { TextCard } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useLocale } from '@/context/locale';
import type { Question } from '@/domain/transfer/scan';

type Option = Question['options'][number];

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
  const { t } = useLocale();
  const titles = { ...t('units'), ...t('transfer.orders') };
  const title = t(`transfer.questions.${about}`);
  return (
    <TextCard title={title} detail={t('transfer.example', { value: example })}>
      <Segmented
        label={title}
        options={options}
        value={answer}
        onChange={onAnswer}
        titleOf={(option) => titles[option]}
      />
    </TextCard>
  );
}
