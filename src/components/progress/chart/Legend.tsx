import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { HEALTHY_BMI } from '@/domain/bmi';
import { isActivity, METRICS } from '@/domain/metrics';
import { progress as words } from '@/locales/progress';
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
export function Legend({ progress: { metric, series, summary } }: { progress: Progress }): ReactElement {
  const palette = usePalette();
  const { format } = useLocale();
  return (
    <View aria-hidden={!summary} style={[styles.legend, !summary && styles.unseen]}>
      <Key
        name={words.pointName(series.grain, isActivity(metric))}
        stroke={TINTS[METRICS[metric].tint]}
        strokeWidth={2.5}
      />
      {metric === 'weight' && (
        <Key name={words.trendKey} stroke={palette.muted} strokeWidth={1.5} strokeDasharray={TREND_DASH} />
      )}
      {metric === 'bmi' && (
        <Key
          name={words.healthyBand(format.range(HEALTHY_BMI, 'bmi'))}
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
