import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import type { Standing } from '@/domain/goal';
import { useQuantity } from '@/hooks/useQuantity';
import { TOUCH_TARGET } from '@/theme/layout';

import { StandingHead } from './StandingHead';

/** Stands in the goal's place while there is none. A single day has no `standing`, as its trend would only repeat it. */
export function TrendCard({ standing }: { standing: Standing | null }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const weight = useQuantity('weight');
  return (
    <Card style={styles.card}>
      {standing && (
        <>
          <View accessible style={styles.trend}>
            <StandingHead title={t('progress.trend')} icon="analytics" standing={standing}>
              <Amount size="heading" parts={weight.parts(standing.trendKg)} />
            </StandingHead>
          </View>
          <Divider />
        </>
      )}
      <Touchable label={t('goal.set')} onPress={() => navigation.navigate('Goal')} style={styles.offer}>
        <Text size="small" tone="muted" style={styles.grow}>
          {t('goal.set')}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 2 },
  trend: { paddingTop: 12 },
  offer: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  grow: { flex: 1 },
});
