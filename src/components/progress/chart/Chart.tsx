import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocale } from '@/context/locale';
import type { Summary } from '@/domain/summary';
import { valueAxis } from '@/domain/valueAxis';
import { useFontScale } from '@/hooks/useFontScale';
import { COLUMN_WIDTH, GUTTER } from '@/theme/layout';
import { SIZES } from '@/theme/type';

import type { Progress } from '../useProgress';
import { Axes, CHARACTER_WIDTH, LABEL_GAP, tickLabel } from './Axes';
import { Marks } from './Marks';
import { createPlot } from './plot';
import { Scrubber } from './Scrubber';

export function Chart({ progress, summary }: { progress: Progress; summary: Summary }): ReactElement {
  const { metric, series, quantity } = progress;
  const { t, format } = useLocale();
  // Inside the page's gutters and the card's; known without a layout pass, so the chart draws in one frame.
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GUTTER * 4;
  const fontSize = SIZES.caption.fontSize * Math.min(useFontScale(), 1.25);

  const plot = useMemo(() => {
    const axis = valueAxis(metric, series.points, quantity.unit);
    const characters = Math.max(2.5, ...axis.ticks.map((tick) => tickLabel(tick, axis, quantity).length));
    return createPlot(width - LABEL_GAP - characters * fontSize * CHARACTER_WIDTH - 2, series.extent, axis);
  }, [fontSize, metric, quantity, series, width]);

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
      <Axes progress={progress} plot={plot} width={width} fontSize={fontSize} />
      <Marks progress={progress} plot={plot} />
      <Scrubber progress={progress} plot={plot} label={label} />
    </View>
  );
}
