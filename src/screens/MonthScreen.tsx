import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { MonthCard } from '@/components/months/MonthCard';
import { Chips } from '@/components/ui/Chips';
import { ReadFailure } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { CardRow, Footnote } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocale } from '@/context/locale';
import { yearOf, type Day } from '@/domain/days';
import { isHealthMetric, METRICS, type Metric } from '@/domain/metrics';
import { useMonths } from '@/hooks/data/readings';
import { useMeasure } from '@/hooks/useQuantity';

/** The tab to return to, what it shows, and a day in the year to open on. */
export type MonthParams = { tab: 'Progress' | 'History'; metric: Metric; around: Day };

export function MonthScreen({
  route: {
    params: { tab, metric, around },
  },
}: StaticScreenProps<MonthParams>): ReactElement {
  const navigation = useNavigation();
  const { t, today } = useLocale();
  const [year, setYear] = useState(yearOf(around));
  const { field = 'weightKg' } = METRICS[metric];
  const measure = useMeasure(field);
  const { data, isError, refetch } = useMonths(field, year);
  const firstYear = Math.min(yearOf(around), yearOf(data?.firstDay ?? today));
  const years = Array.from({ length: yearOf(today) - firstYear + 1 }, (_, index) => firstYear + index);
  const across = measure.symbols.length > 1 ? 2 : 3;

  return (
    <Page header={<PageHeader modal title={t('months.title')} />}>
      {isError && <ReadFailure onRetry={refetch} />}
      {!data && !isError && <Skeleton card height={440} />}
      {data && (
        <>
          <Chips label={t('months.year')} options={years} value={year} titleOf={String} onChange={setYear} />
          {Array.from({ length: 12 / across }, (_, row) => (
            <CardRow key={row}>
              {data.months.slice(row * across, (row + 1) * across).map((month) => (
                <MonthCard
                  key={month.from}
                  month={month}
                  quantity={measure}
                  disabled={isHealthMetric(metric) ? month.from > today : month.entries === 0}
                  onPress={() =>
                    navigation.navigate('Tabs', { screen: tab, params: { month: month.to } }, { pop: true })
                  }
                />
              ))}
            </CardRow>
          ))}
          <Footnote text={t(`months.caption.${field}`)} />
        </>
      )}
    </Page>
  );
}
