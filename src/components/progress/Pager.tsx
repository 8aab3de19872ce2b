import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import type { DayRange } from '@/domain/days';
import { rangeOf, shifted } from '@/domain/periods';
import { TOUCH_TARGET } from '@/theme/layout';

import type { ProgressView } from './useProgressView';

interface Props {
  view: ProgressView;
  range: DayRange;
  hasEarlier: boolean;
}

export function Pager({ view: { metric, frame, setFrame }, range, hasEarlier }: Props): ReactElement {
  const navigation = useNavigation();
  const { t, format, today } = useLocale();
  const dates = format.dateRange(range);
  function move(by: number): void {
    const next = shifted(frame, by, today);
    setFrame(next);
    AccessibilityInfo.announceForAccessibility(format.dateRange(rangeOf(next, today)));
  }
  return (
    <View style={styles.pager}>
      <IconButton
        repeats
        tone="ink"
        icon="chevron-back"
        label={t('progress.earlier')}
        disabled={!hasEarlier}
        onPress={() => move(1)}
      />
      <Touchable
        label={`${t('months.title')}, ${dates}`}
        onPress={() => navigation.navigate('Month', { tab: 'Progress', metric, around: range.to })}
        style={styles.dates}
      >
        <Text size="small" weight="semibold" centered maxScale={1.5} style={styles.shrink}>
          {dates}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <IconButton
        repeats
        tone="ink"
        icon="chevron-forward"
        label={t('progress.later')}
        disabled={rangeOf(frame, today).to >= today}
        onPress={() => move(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  dates: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
  },
  shrink: { flexShrink: 1 },
});
