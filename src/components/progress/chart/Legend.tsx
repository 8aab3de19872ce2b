import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, type LineProps } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { isActivity, METRICS } from '@/domain/metrics';
import { BMI_FILLS, TINTS } from '@/theme/palette';

import type { Progress } from '../useProgress';

function Key({ name, ring, ...line }: LineProps & { name: string; ring?: boolean }): ReactElement {
  return (
    <View style={styles.key}>
      <Svg aria-hidden width={16} height={10}>
        {ring ? (
          <Circle cx={10} cy={5} r={3} fill="none" stroke={line.stroke} strokeWidth={1.5} />
        ) : (
          <Line x1={2} x2={14} y1={5} y2={5} strokeLinecap="round" {...line} />
        )}
      </Svg>
      <Text size="caption" tone="muted" maxScale={1.5}>
        {name}
      </Text>
    </View>
  );
}

export function Legend({ progress: { metric, series, quantity } }: { progress: Progress }): ReactElement {
  const { t } = useLocale();
  const { tint, healthyBand } = METRICS[metric];
  return (
    <View style={styles.legend}>
      <Key
        name={t(`progress.points.${isActivity(metric) ? 'sum' : 'mean'}.${series.grain}`)}
        ring={series.trended}
        stroke={TINTS[tint]}
        strokeWidth={2.5}
      />
      {series.trended && <Key name={t('progress.trend')} stroke={TINTS[tint]} strokeWidth={3} />}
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
});
