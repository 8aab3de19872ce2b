import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActivityFacts } from '@/components/progress/ActivityFacts';
import { BodyFacts } from '@/components/progress/BodyFacts';
import { Chart } from '@/components/progress/chart/Chart';
import { Legend } from '@/components/progress/chart/Legend';
import { Headline } from '@/components/progress/Headline';
import { MetricPicker } from '@/components/progress/MetricPicker';
import { NoChart } from '@/components/progress/NoChart';
import { SummaryCard } from '@/components/progress/SummaryCard';
import { useProgress } from '@/components/progress/useProgress';
import { Card } from '@/components/ui/Card';
import { InSight } from '@/components/ui/InSight';
import { ReadFailure } from '@/components/ui/Notice';
import { RetryRow } from '@/components/ui/RetryRow';
import { Segmented } from '@/components/ui/Segmented';
import { TabPage, TabTitle } from '@/components/ui/TabPage';
import { useLocale } from '@/context/locale';
import { BODY_METRICS, isHealthMetric, METRICS, type Metric } from '@/domain/metrics';
import { FIXED_PERIODS, PERIODS, type Period } from '@/domain/periods';
import { useHealthLink } from '@/hooks/data/health';
import { useOpen } from '@/hooks/useOpen';

export function ProgressScreen({ route }: { route: { params?: { metric: Metric } } }): ReactElement {
  const { t } = useLocale();
  const open = useOpen();
  const link = useHealthLink();
  const [chosen, setChosen] = useState<Period>('30D');
  const metric = route.params?.metric ?? 'weight';
  const fromStore = isHealthMetric(metric);
  const period = fromStore && chosen === 'All' ? '1Y' : chosen;
  const { progress, retry, retryHealth } = useProgress(metric, period);

  return (
    <TabPage>
      <InSight cue={route.params}>
        <TabTitle title={t('common.tabs.Progress')} />
      </InSight>
      <MetricPicker
        metrics={[...BODY_METRICS, ...(link?.store.metrics ?? [])]}
        value={metric}
        onChange={open.progress}
      />
      {retry ? (
        <ReadFailure onRetry={retry} />
      ) : (
        <>
          <Card style={styles.chart}>
            <Segmented
              label={t('progress.period')}
              options={fromStore ? FIXED_PERIODS : PERIODS}
              value={period}
              onChange={setChosen}
              titleOf={String}
              spokenOf={(option) => `${option}, ${t(`progress.periods.${option}`)}`}
            />
            <Headline progress={progress} />
            {progress.summary ? (
              <Chart progress={progress} summary={progress.summary} />
            ) : (
              <NoChart progress={progress} />
            )}
            <Legend progress={progress} />
          </Card>
          {retryHealth && <RetryRow title={t('health.notUpdated')} onRetry={retryHealth} />}
          <SummaryCard progress={progress} />
          {!fromStore && <BodyFacts progress={progress} />}
          {METRICS[metric].extra === 'trend' && link?.status === 'connected' && (
            <ActivityFacts range={progress.series.range} />
          )}
        </>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8, paddingBottom: 14 },
});
