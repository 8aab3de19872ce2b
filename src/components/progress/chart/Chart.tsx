import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/locale';
import { shifted, type Timeframe } from '@/domain/periods';
import { createPlot } from '@/domain/plot';
import type { Stop } from '@/domain/progress';
import type { Summary } from '@/domain/summary';
import { valueAxis } from '@/domain/valueAxis';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { useOpenDay } from '@/hooks/useOpenDay';
import { useQuantity } from '@/hooks/useQuantity';
import { SIZES } from '@/theme/type';

import type { Progress } from '../useProgress';
import { Axes } from './Axes';
import { CHART_HEIGHT, COMPANION_PLOT, HEIGHT_WITH_COMPANION, MAIN_PLOT, widthBeside } from './layout';
import { Marks } from './Marks';
import { Scrubber } from './Scrubber';

interface Props {
  progress: Progress;
  summary: Summary;
  /** Shows a week's or a month's days. */
  onZoom: (frame: Timeframe) => void;
}

export function Chart({ progress, summary, onZoom }: Props): ReactElement {
  const { metric, series, quantity, companion, goal } = progress;
  const besideIn = useQuantity(companion?.metric ?? metric);
  const openDay = useOpenDay();
  const { t, format, today } = useLocale();
  const width = useCardWidth();
  const fontSize = SIZES.caption.fontSize * Math.min(useFontScale(), 1.25);

  const [plot, below] = useMemo(() => {
    const axis = valueAxis(metric, series.points, quantity.unit, goal);

    const other = companion?.series.points.length
      ? valueAxis(companion.metric, companion.series.points, besideIn.unit)
      : null;
    const across = Math.min(
      widthBeside(axis, quantity, width, fontSize),
      other ? widthBeside(other, besideIn, width, fontSize) : width,
    );
    return [
      createPlot({ ...MAIN_PLOT, width: across }, series.extent, axis),
      other && {
        plot: createPlot({ ...COMPANION_PLOT, width: across }, series.extent, other),
        quantity: besideIn,
      },
    ];
  }, [besideIn, companion, fontSize, goal, metric, quantity, series, width]);

  function open({ from, to }: Stop): void {
    if (series.grain === 'day') openDay(from);
    else onZoom(shifted({ period: series.grain === 'week' ? '7D' : 'month', anchor: to }, 0, today));
  }

  const label = t('progress.spoken', {
    metric: t(`metrics.${metric}`),
    dates: format.dateRange(series.range),
    points: t('progress.pointCount', { count: series.points.length }),
    start: quantity.text(summary.start),
    latest: quantity.text(summary.latest),
    change: quantity.change(summary.start, summary.latest),
    min: quantity.text(summary.min),
    max: quantity.text(summary.max),
  });

  return (
    <View>
      <Axes
        progress={progress}
        plot={plot}
        below={below}
        height={companion ? HEIGHT_WITH_COMPANION : CHART_HEIGHT}
        width={width}
        fontSize={fontSize}
      />
      <Marks testID="chart-marks" metric={metric} series={series} unit={quantity.unit} plot={plot} />
      {companion && below && (
        <Marks
          testID="companion-marks"
          metric={companion.metric}
          series={companion.series}
          unit={besideIn.unit}
          plot={below.plot}
        />
      )}
      <Scrubber progress={progress} plot={plot} label={label} onOpen={open} />
    </View>
  );
}
