import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { CoveredContext } from '@/context/covered';
import { useRemember, useRemembered } from '@/hooks/data/preferences';
import { useAlarms } from '@/hooks/data/reminder';
import { useOpen } from '@/hooks/useOpen';
import type { Notifier } from '@/services/reminders/notifier';

/** Schedules the reminders, and answers a tap on one with the editor, once the lock is open. */
export function Reminders({ notifier }: { notifier: Notifier }): null {
  const navigation = useNavigation();
  const open = useOpen();
  const covered = use(CoveredContext);
  const { reminderTapped } = useRemembered();
  const remember = useRemember();
  useAlarms(notifier);

  // Android tells of the opening tap again after a reload.
  const answer = useEffectEvent((id: string) => {
    if (id === reminderTapped) return;
    void remember({ reminderTapped: id });
    if (navigation.getState()?.routes.at(-1)?.name !== 'Editor') open.newEntry();
  });
  useEffect(() => (covered ? undefined : notifier.onTap((id) => answer(id))), [covered, notifier]);
  return null;
}
