import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { toIsoDate } from '@/domain/days';
import { useRemember, useRemembered } from '@/hooks/data/preferences';
import { useHasHabit, useReminder } from '@/hooks/data/reminder';

import { Prompt } from './Prompt';

function Offer(): ReactElement {
  const { t, today } = useLocale();
  const navigation = useNavigation();
  const remember = useRemember();
  const { change } = useReminder();
  useEffect(() => void remember({ reminderOffered: toIsoDate(today) }), [remember, today]);
  return (
    <Prompt
      icon="notifications"
      title={t('reminder.offer')}
      accept={{
        label: t('reminder.accept'),
        onPress: () => {
          change({ on: true });
          navigation.navigate('Reminder');
        },
      }}
      decline={{ label: t('reminder.decline'), onPress: () => change({ on: false }) }}
    />
  );
}

/** Made on one day alone, and never to someone who has already chosen. */
export function ReminderOffer(): ReactElement | null {
  const today = toIsoDate(useLocale().today);
  const { notifier } = useServices();
  const { reminder, reminderOffered = today, backupPutOff } = useRemembered();
  const open = !!notifier && !reminder && reminderOffered === today && backupPutOff !== today;
  return useHasHabit(open) && open ? <Offer /> : null;
}
