import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/Button';
import { MetricDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { usePalette } from '@/context/theme';
import { isHealthMetric } from '@/domain/metrics';
import { rangeOf, type Period } from '@/domain/periods';
import { shortestCharted } from '@/domain/progress';
import { readingsIn, useHealthReadings } from '@/hooks/data/health';
import { useBodySource } from '@/hooks/data/readings';
import { useOpen } from '@/hooks/useOpen';
import { RADIUS } from '@/theme/layout';

import { CHART_HEIGHT } from './chart/layout';
import type { Progress } from './useProgress';

interface Props {
  progress: Progress;
  onPeriod: (period: Period) => void;
}

/** Stands in the chart's place, at the chart's height. */
export function NoChart({ progress: { metric, series, absence }, onPeriod }: Props): ReactElement {
  const calendar = useLocale();
  const { t, today } = calendar;
  const palette = usePalette();
  const navigation = useNavigation();
  const open = useOpen();
  const provider = useServices().health?.provider;
  const empty = absence === 'noData';
  const body = useBodySource(metric, { period: 'All' }).data;
  const { states } = useHealthReadings(
    isHealthMetric(metric) && (!absence || empty) ? [metric] : [],
    rangeOf({ period: '1Y' }, today),
  );
  const charted = shortestCharted(
    metric,
    (body?.metric === metric ? body.readings : readingsIn(states[0])).days,
    calendar,
  );

  return (
    <View style={[styles.box, { borderColor: palette.hairline }]}>
      <MetricDisc metric={metric} size={44} />
      <Text size="small" weight="semibold" centered>
        {absence && !empty ? t(`health.states.${absence}`) : t('progress.notEnough')}
      </Text>
      {(!absence || empty) && (
        <Text size="caption" tone="muted" centered>
          {empty && provider
            ? t('health.noDataHint', { provider: t(`providers.${provider}.name`) })
            : t(`progress.needsTwo.${series.grain}`)}
        </Text>
      )}
      {charted && <PillButton label={t(`progress.show.${charted}`)} onPress={() => onPeriod(charted)} />}
      {!charted && !isHealthMetric(metric) && (
        <PillButton label={t('common.add')} title={t('common.addWithPlus')} onPress={open.newEntry} />
      )}
      {absence && absence !== 'unavailable' && (
        <PillButton
          label={t('progress.openSettings')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings', params: { show: 'health' } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
