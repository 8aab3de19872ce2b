import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { TextCard } from '@/components/ui/Notice';
import { CardRow } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { COMPANIONS } from '@/domain/progress';
import type { Average } from '@/domain/series';
import { useRemember } from '@/hooks/data/preferences';
import { useQuantity } from '@/hooks/useQuantity';

import type { Progress } from './useProgress';

/** Chooses what is drawn under the chart, and sets its average beside that of the period before. */
export function ActivityFacts({
  progress: { companion, companionAbsence, frame },
}: {
  progress: Progress;
}): ReactElement | null {
  const { t, format } = useLocale();
  const remember = useRemember();
  const quantity = useQuantity(companion?.metric ?? 'steps');
  if (!companion) return null;

  function figure(title: string, average: Average | null): ReactElement {
    const detail = average ? format.dateRange(average) : t(`health.states.${companionAbsence ?? 'noData'}`);
    return (
      <View
        accessible
        role="group"
        aria-label={[title, average && quantity.text(average.value), detail].filter(Boolean).join(', ')}
      >
        <Text size="caption" tone="muted">
          {title}
        </Text>
        {average && <Amount size="title" parts={quantity.parts(average.value)} />}
        <Text size="caption" tone="muted">
          {detail}
        </Text>
      </View>
    );
  }

  return (
    <TextCard title={t('progress.activity')} detail={t('progress.activityCaption')}>
      <Segmented
        label={t('progress.activity')}
        options={COMPANIONS}
        value={companion.metric}
        titleOf={(metric) => t(`progress.companions.${metric}.title`)}
        spokenOf={(metric) => t(`progress.companions.${metric}.label`)}
        onChange={(metric) => void remember({ companion: metric })}
      />
      <CardRow>
        {figure(t('progress.thisPeriod'), companion.average)}
        {frame.period !== 'All' && figure(t('progress.periodBefore'), companion.before)}
      </CardRow>
    </TextCard>
  );
}
