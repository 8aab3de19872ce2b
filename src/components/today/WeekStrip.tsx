import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { daysIn, lastDays, noonOf, type DayValue } from '@/domain/days';
import { useOpen } from '@/hooks/useOpen';
import { useOpenDay } from '@/hooks/useOpenDay';
import { RADIUS } from '@/theme/layout';

const RING = 36;
const RADIUS_OF_RING = 16.5;
const DOTS = [0.1, (2 * Math.PI * RADIUS_OF_RING) / 22 - 0.1];

export function WeekStrip({ loggedDays }: { loggedDays: readonly DayValue[] }): ReactElement {
  const palette = usePalette();
  const { t, format, today } = useLocale();
  const open = useOpen();
  const openDay = useOpenDay();

  return (
    <View style={styles.strip}>
      {daysIn(lastDays(7, today)).map((day) => {
        const logged = loggedDays.some((other) => other.day === day);
        const isToday = day === today;
        return (
          <Touchable
            key={day}
            label={t(`today.rings.${!logged ? 'add' : isToday ? 'again' : 'open'}`, {
              date: format.weekdayDate(day),
            })}
            onPress={() => (isToday ? open.newEntry() : openDay(day))}
            style={[styles.day, isToday && { backgroundColor: palette.card }]}
          >
            <Text
              size="caption"
              weight={isToday ? 'semibold' : 'regular'}
              tone={isToday ? 'ink' : 'muted'}
              maxScale={1.3}
            >
              {format.weekday(day)}
            </Text>
            <View style={styles.ring}>
              <Svg aria-hidden width={RING} height={RING} style={StyleSheet.absoluteFill}>
                <Circle
                  cx={RING / 2}
                  cy={RING / 2}
                  r={RADIUS_OF_RING}
                  fill="none"
                  strokeWidth={2}
                  strokeLinecap="round"
                  {...(logged
                    ? { stroke: palette.ink }
                    : { stroke: palette.muted, strokeOpacity: 0.6, strokeDasharray: DOTS })}
                />
              </Svg>
              <Text size="small" weight="semibold" tone={logged ? 'ink' : 'muted'} maxScale={1.3}>
                {noonOf(day).getDate()}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 6, borderRadius: RADIUS.card },
  ring: { width: RING, height: RING, alignItems: 'center', justifyContent: 'center' },
});
