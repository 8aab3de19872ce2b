import { skipToken, useQuery } from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { useRemember, useRemembered } from '@/hooks/data/preferences';
import { useAction } from '@/hooks/useAction';

/** Null where the device has no lock, unless the app's is on and so must be possible to turn off. */
export function useLockSetting(): { value: boolean; onChange(on: boolean): void } | null {
  const { t } = useLocale();
  const { lock } = useServices();
  const value = !!useRemembered().lock;
  const remember = useRemember();
  const { data: available } = useQuery({
    queryKey: ['lockAvailability'],
    queryFn: lock ? () => lock.isAvailable() : skipToken,
    refetchOnWindowFocus: 'always',
  });
  const { run } = useAction(async (on: boolean) => {
    if (await lock?.authenticate(t(on ? 'lock.turnOn' : 'lock.turnOff')))
      await remember({ lock: on ? 'true' : '' });
  }, t('settings.saveFailed'));
  return lock && (available || value) ? { value, onChange: run } : null;
}
