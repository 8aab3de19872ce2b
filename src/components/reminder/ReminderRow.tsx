import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { RowButton } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { WEEKDAYS } from '@/domain/periods';
import { momentAt } from '@/domain/reminder';
import { useReminder } from '@/hooks/data/reminder';

import { useWeekdays } from './useWeekdays';

export function ReminderRow(): ReactElement {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const { reminder, blocked } = useReminder();
  const days = useWeekdays().filter(({ weekday }) => reminder.weekdays.includes(weekday));
  const someDays =
    reminder.on && days.length < WEEKDAYS.length ? days.map(({ name }) => name).join(' ') : undefined;
  return (
    <RowButton
      lead={<IconTile name="notifications-outline" />}
      title={t('reminder.title')}
      caption={blocked ? t('reminder.blocked') : someDays}
      value={reminder.on ? format.time(momentAt(reminder.time)) : t('reminder.off')}
      onPress={() => navigation.navigate('Reminder')}
    />
  );
}
