import { useIsMutating } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '@/context/locale';
import { offers } from '@/services/toast';

/**
 * Hermes keeps the time zone that it started in, so in another one the app starts afresh. It waits until no form is
 * open, no work is running and no Undo is on offer.
 */
export function ReloadAfterTravel({ onTabs }: { onTabs: boolean }): null {
  const { zone } = useLocale();
  const [startedIn] = useState(zone);
  const working = useIsMutating() > 0;
  const offering = useSyncExternalStore(offers.subscribe, offers.get).length > 0;
  const due = Platform.OS !== 'web' && zone !== startedIn && onTabs && !working && !offering;
  useEffect(() => {
    if (due) void reloadAppAsync('The time zone changed');
  }, [due]);
  return null;
}
