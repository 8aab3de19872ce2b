import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActivityFacts } from '@/components/progress/ActivityFacts';
import { BodyFacts } from '@/components/progress/BodyFacts';
import { Chart } from '@/components/progress/chart/Chart';
import { CHART_HEIGHT } from '@/components/progress/chart/layout';
import { Legend } from '@/components/progress/chart/Legend';
import { Headline } from '@/components/progress/Headline';
import { NoChart } from '@/components/progress/NoChart';
import { Pager } from '@/components/progress/Pager';
import { SummaryCard } from '@/components/progress/SummaryCard';
import { TrendChanges } from '@/components/progress/TrendChanges';
import { useProgress } from '@/components/progress/useProgress';
import { useProgressView, type ProgressParams } from '@/components/progress/useProgressView';
import { RoundButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { InSight } from '@/components/ui/InSight';
import { ReadFailure } from '@/components/ui/Notice';
import { RetryRow } from '@/components/ui/RetryRow';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabPage, TabTitle } from '@/components/ui/TabPage';
import { useLocale } from '@/context/locale';
import { METRICS } from '@/domain/metrics';
import { periodsOf } from '@/domain/progress';

export function ProgressScreen({ route }: { route: { params?: ProgressParams } }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const view = useProgressView(route.params);
  const { progress, hasEarlier, retry, retryHealth } = useProgress(view.metric, view.frame);
  const { summary } = progress;
  const { field } = METRICS[progress.metric];
  const period = view.frame.period === 'month' ? undefined : view.frame.period;

  function chart(): ReactElement {
    if (summary)
      return (
        <>
          <Chart progress={progress} summary={summary} onZoom={view.setFrame} />
          <Legend progress={progress} />
        </>
      );
    return progress.absence === 'loading' ? (
      <Skeleton height={CHART_HEIGHT} />
    ) : (
      <NoChart progress={progress} onPeriod={view.setPeriod} />
    );
  }

  return (
    <TabPage>
      <InSight cue={route.params}>
        <TabTitle title={t('common.tabs.Progress')}>
          <RoundButton
            label={t('summary.title')}
            icon="document-text-outline"
            onPress={() => navigation.navigate('Summary')}
          />
        </TabTitle>
      </InSight>
      <Chips
        label={t('progress.metric')}
        options={view.metrics}
        value={view.metric}
        titleOf={(metric) => t(`metrics.${metric}`)}
        onChange={view.setMetric}
      />
      {retry ? (
        <ReadFailure onRetry={retry} />
      ) : (
        <>
          <Card style={styles.chart}>
            <Segmented
              label={t('progress.period')}
              options={periodsOf(view.metric)}
              value={period}
              onChange={view.setPeriod}
              titleOf={(option) => t(`progress.periodChips.${option}`)}
              spokenOf={(option) =>
                `${t(`progress.periodChips.${option}`)}, ${t(`progress.periods.${option}`)}`
              }
            />
            <Pager view={view} range={progress.series.range} hasEarlier={hasEarlier} />
            <Headline progress={progress} onToday={() => view.setFrame({ period: period ?? '30D' })} />
            {chart()}
          </Card>
          {retryHealth && <RetryRow title={t('health.notUpdated')} onRetry={retryHealth} />}
          {summary && <SummaryCard progress={progress} summary={summary} />}
          {summary && <ActivityFacts progress={progress} />}
          {field && progress.newest && <BodyFacts progress={progress} />}
          {field && <TrendChanges progress={progress} field={field} />}
        </>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8, paddingBottom: 14 },
});
