import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { bmiOf, HEALTHY_BMI, healthyRangeKg } from '@/domain/bmi';
import { modelProgress } from '@/domain/progress';
import { paceOf } from '@/domain/rate';
import { dailyAverage } from '@/domain/series';
import { summaryRows } from '@/domain/summaryTable';
import { useOverview } from '@/hooks/data/readings';
import type { SummarySource } from '@/hooks/data/summary';
import { useMeasure, useQuantity } from '@/hooks/useQuantity';
import { createQuantity, type Quantity } from '@/locales/quantity';

import { chartSvg } from './chartSvg';
import type { SummarySheet } from './sheet';

/** Null where the period has no entry. Every figure is one of Progress's model. */
export function useSheet(read: SummarySource | undefined): SummarySheet | null {
  const locale = useLocale();
  const { t, format, today } = locale;
  const profile = useProfile();
  const { heightCm } = profile;
  const height = useMeasure('heightCm');
  const weightIn = useQuantity('weight');
  const waistIn = useQuantity('waist');
  const overview = useOverview().data;

  if (!read) return null;
  const quantities = { weight: weightIn, waist: waistIn };
  const pace = paceOf(overview?.weightKg.days ?? [], today);
  const { range, measured } = read;
  const models = measured.flatMap(({ oldest, ...source }) => {
    const model = modelProgress(source, profile, locale);
    return oldest && model.newest
      ? [{ ...model, metric: source.metric, days: source.readings.days, first: oldest, latest: model.newest }]
      : [];
  });
  if (models.length === 0) return null;

  /** In the person's unit, with kg beside a weight. */
  const written = (metric: keyof typeof quantities, write: (quantity: Quantity) => string): string =>
    metric === 'weight' && quantities.weight.unit !== 'kg'
      ? `${write(quantities.weight)} (${write(createQuantity('kg', locale))})`
      : write(quantities[metric]);
  const weight = models.find(({ metric }) => metric === 'weight');
  const bmi = weight && bmiOf(weight.latest.value, heightCm);
  const rate = weight?.series.rate;
  const { by, spans } = summaryRows(range);

  return {
    title: t('summary.heading'),
    subtitle: `${t('summary.selfRecorded')} · ${format.dateRange(range, true)}`,
    facts: [
      ...models.flatMap((model) =>
        (['first', 'latest'] as const).map((end) => ({
          title: t(`summary.${end}.${model.metric}`),
          value: written(model.metric, ({ text }) => text(model[end].value)),
          caption: format.fullDate(model[end].day),
        })),
      ),
      { title: height.name, value: height.text(heightCm) },
      bmi && {
        title: t('metrics.bmi'),
        value: format.number(bmi.value, 1),
        caption: t(`categories.${bmi.category}`),
      },
      {
        title: t('summary.healthyRange'),
        value: written('weight', (quantity) => quantity.range(healthyRangeKg(heightCm))),
        caption: `${t('metrics.bmi')} ${createQuantity('bmi', locale).range(HEALTHY_BMI)}`,
      },
      pace && {
        title: t('progress.pace'),
        value: t('progress.per.week', {
          change: written('weight', (quantity) => quantity.rate(pace.perWeek)),
        }),
        caption: t('progress.lastFourWeeks'),
      },
      !pace &&
        typeof rate === 'object' && {
          title: t('progress.rate'),
          value: t(`progress.per.${rate.per}`, {
            change: written('weight', (quantity) => quantity.rate(rate.change)),
          }),
          caption: t('progress.fittedLine'),
        },
    ].filter((fact) => !!fact),
    charts: models.map((model) => ({
      title: `${t(`metrics.${model.metric}`)}, ${quantities[model.metric].symbols.join(' ')}`,
      caption: model.summary
        ? [
            t(`progress.points.mean.${model.series.grain}`),
            ...(model.series.trended ? [t('progress.trend')] : []),
          ].join(' · ')
        : t('progress.notEnough'),
      draw: model.summary && ((width) => chartSvg(model, quantities[model.metric], format, width)),
    })),
    table: [
      [
        t(by === 'month' ? 'progress.points.mean.month' : 'summary.byYear'),
        ...models.map(({ metric }) => t(`metrics.${metric}`)),
        ...(weight ? [t('metrics.bmi')] : []),
      ],
      ...spans.flatMap(({ from, to }) => {
        const inside = { from: Math.max(from, range.from), to };
        const means = models.map(({ metric, days }) => ({
          metric,
          mean: dailyAverage(metric, days, inside, today)?.value,
        }));
        const kg = means[0]?.mean;
        if (means.every(({ mean }) => !mean)) return [];
        const month =
          from < range.from
            ? format.dateRange({ ...inside, to: Math.min(to, today) }, true)
            : format.monthHeading(from);
        return [
          [
            by === 'month' ? month : [...new Set([from, to].map(format.year))].join('–'),
            ...means.map(({ metric, mean }) =>
              mean ? written(metric, ({ text }) => text(mean)) : t('common.noValue'),
            ),
            ...(weight ? [kg ? format.number(bmiOf(kg, heightCm).value, 1) : t('common.noValue')] : []),
          ],
        ];
      }),
    ],
    foot: [t('disclaimer.text'), t('summary.made', { date: format.fullDate(today) })],
  };
}
