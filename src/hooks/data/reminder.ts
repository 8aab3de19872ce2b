import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { dayOf, type Day } from '@/domain/days';
import { alarmsFor, NO_REMINDER, type Reminder } from '@/domain/reminder';
import type { Repository } from '@/services/database/repository';
import type { Notifier } from '@/services/reminders/notifier';

import { useAction } from '../useAction';
import { useFailure } from '../useFailure';
import { ALARMS } from './client';
import { ENTRIES } from './entries';
import { useChoose, useRemembered } from './preferences';
import { useReading } from './readings';

const ALLOWED = ['notificationsAllowed'];
const DAYS_BEFORE_THE_OFFER = 3;

const parse = (stored?: string): Reminder => (stored ? JSON.parse(stored) : NO_REMINDER);

interface ReminderState {
  reminder: Reminder;
  /** It is on, and the system lets nothing through. */
  blocked: boolean;
  change(changes: Partial<Reminder>): void;
  unblock(): void;
}

export function useReminder(): ReminderState {
  const { t } = useLocale();
  const { notifier } = useServices();
  const stored = useRemembered().reminder;
  const reminder = useMemo(() => parse(stored), [stored]);
  const choose = useChoose();
  const { data: allowed, refetch } = useQuery({
    queryKey: ALLOWED,
    queryFn: notifier ? () => notifier.isAllowed() : skipToken,
    refetchOnWindowFocus: 'always',
  });
  const ask = useAction(async (orOpenSettings: boolean) => {
    if (!(await notifier?.ask()) && orOpenSettings) await notifier?.openSettings();
    await refetch();
  }, t('reminder.failed'));

  return {
    reminder,
    blocked: reminder.on && allowed === false && !ask.busy,
    change(changes) {
      void choose({ reminder: JSON.stringify({ ...reminder, ...changes }) });
      if (changes.on) ask.run(false);
    },
    unblock: () => ask.run(true),
  };
}

/** Keeps the pending notifications in step with the reminder, today's entries, the date and the language. */
export function useAlarms(notifier: Notifier): void {
  const { repository } = useServices();
  const { t, today } = useLocale();
  const { reminder, blocked } = useReminder();
  const { announceFailure } = useFailure();
  const isLogged = async (day: Day): Promise<boolean> =>
    (await repository.countMeasurements({ days: { from: day, to: day } })) > 0;
  const { data: logged } = useQuery({
    queryKey: [ENTRIES, 'loggedOn', today],
    queryFn: () => isLogged(today),
    enabled: reminder.on,
  });
  const { mutate } = useMutation({
    scope: ALARMS,
    mutationFn: async (chosen: Reminder) => {
      const now = new Date();
      const alarms =
        chosen.on && (await repository.getProfile()) && (await notifier.isAllowed())
          ? alarmsFor(chosen, now, await isLogged(dayOf(now)))
          : [];
      await notifier.apply(alarms, { channel: t('reminder.title'), ...t('reminder.notification') });
    },
    onError: (error, chosen) => chosen.on && announceFailure(t('reminder.failed'), error),
  });
  useEffect(() => mutate(reminder), [blocked, logged, mutate, reminder, t, today]);
}

async function hasHabit(repository: Repository, today: Day): Promise<boolean> {
  for (let [found, to] = [0, today]; found < DAYS_BEFORE_THE_OFFER; found += 1) {
    const [entry] = await repository.listMeasurements({ days: { to }, limit: 1 });
    if (!entry) return false;
    to = dayOf(entry.takenAt) - 1;
  }
  return true;
}

/** Whether enough days have an entry for the reminder to be offered. */
export function useHasHabit(wanted: boolean): boolean {
  return !!useReading(['habit'], wanted ? hasHabit : undefined).data;
}
