import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { isActivity, METRICS } from '@/domain/metrics';
import { BMI_FILLS, TINTS } from '@/theme/palette';

import type { Progress } from '../useProgress';
import { TREND_DASH } from './Marks';

function Key({ name, ...line }: LineProps & { name: string }): ReactElement {
  return (
    <View style={styles.key}>
      <Svg width={16} height={10}>
        <Line x1={2} x2={15} y1={5} y2={5} strokeLinecap="round" {...line} />
      </Svg>
      <Text size="caption" tone="muted" maxScale={1.5}>
        {name}
      </Text>
    </View>
  );
}

/** With no chart it is unseen but keeps its room, so that nothing below it jumps. */
export function Legend({
  progress: { metric, series, summary, quantity },
}: {
  progress: Progress;
}): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const { extra, healthyBand } = METRICS[metric];
  return (
    <View aria-hidden={!summary} style={[styles.legend, !summary && styles.unseen]}>
      <Key
        name={t(`progress.points.${isActivity(metric) ? 'sum' : 'mean'}.${series.grain}`)}
        stroke={TINTS[METRICS[metric].tint]}
        strokeWidth={2.5}
      />
      {extra === 'trend' && (
        <Key
          name={t('progress.trendKey')}
          stroke={palette.muted}
          strokeWidth={1.5}
          strokeDasharray={TREND_DASH}
        />
      )}
      {healthyBand && (
        <Key
          name={t('progress.healthyBand', { range: quantity.range(healthyBand) })}
          stroke={BMI_FILLS.healthy}
          strokeOpacity={0.3}
          strokeWidth={10}
          strokeLinecap="butt"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  unseen: { opacity: 0 },
});
