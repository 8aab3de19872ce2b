import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { onKeys } from '@/components/ui/keys';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import type { Weekday } from '@/domain/periods';
import { useFontScale } from '@/hooks/useFontScale';

import { useWeekdays } from './useWeekdays';

interface Props {
  chosen: readonly Weekday[];
  onChange: (chosen: Weekday[]) => void;
}

/** The last one that is chosen stays chosen. */
export function WeekdayChips({ chosen, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const inOneRow = useWindowDimensions().width / useFontScale() >= 358;
  return (
    <View role="group" aria-label={t('reminder.days')} style={styles.chips}>
      {useWeekdays().map(({ weekday, name }) => {
        const checked = chosen.includes(weekday);
        const others = chosen.filter((other) => other !== weekday);
        const toggle = (): void => onChange(checked && others.length > 0 ? others : [...others, weekday]);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={name}
            aria-checked={checked}
            onPress={toggle}
            {...onKeys({ ' ': toggle })}
            style={[
              styles.chip,
              inOneRow ? styles.ofSeven : styles.ofFour,
              { backgroundColor: checked ? palette.ink : palette.card },
            ]}
          >
            <Text size="caption" weight="semibold" tone={checked ? 'onInk' : 'muted'}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 3 },
  ofSeven: { flex: 1 },
  ofFour: { width: '24%' },
  chip: {
    minHeight: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
