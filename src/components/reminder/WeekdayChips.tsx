import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { onKeys } from '@/components/ui/keys';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import type { Weekday } from '@/domain/periods';
import { TOUCH_TARGET } from '@/theme/layout';

import { useWeekdays } from './useWeekdays';

interface Props {
  chosen: readonly Weekday[];
  onChange: (chosen: Weekday[]) => void;
}

/** The last one that is chosen stays chosen. */
export function WeekdayChips({ chosen, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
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
            style={[styles.chip, { backgroundColor: checked ? palette.ink : palette.card }]}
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
  chip: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    maxWidth: 72,
    minHeight: 48,
    paddingHorizontal: 6,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
