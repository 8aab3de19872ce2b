import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/Button';
import { MetricDisc } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { usePalette } from '@/context/theme';
import { isHealthMetric } from '@/domain/metrics';
import { useOpen } from '@/hooks/useOpen';
import { RADIUS } from '@/theme/layout';

import { CHART_HEIGHT } from './chart/plot';
import type { Progress } from './useProgress';

/** Stands in the chart's place, at the chart's height. */
export function NoChart({ progress: { metric, series, absence } }: { progress: Progress }): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const navigation = useNavigation();
  const open = useOpen();
  const provider = useServices().health?.provider;
  if (absence === 'loading') return <Skeleton height={CHART_HEIGHT} />;

  const empty = absence === 'noData';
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
      {!isHealthMetric(metric) && (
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
