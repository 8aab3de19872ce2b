import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '@/context/locale';
import { offers } from '@/services/toast';

/**
 * In another time zone entries fall on other days, so everything is read again. Hermes keeps the zone that it started
 * in, so a phone also starts afresh, once no form is open, no work is running and no Undo is on offer.
 */
export function Travel({ onTabs }: { onTabs: boolean }): null {
  const { zone } = useLocale();
  const [startedIn] = useState(zone);
  const client = useQueryClient();
  const readIn = useRef(zone);
  useEffect(() => {
    if (readIn.current !== zone) void client.invalidateQueries();
    readIn.current = zone;
  }, [client, zone]);

  const working = useIsMutating() > 0;
  const offering = useSyncExternalStore(offers.subscribe, offers.get).length > 0;
  const due = Platform.OS !== 'web' && zone !== startedIn && onTabs && !working && !offering;
  useEffect(() => {
    if (due) void reloadAppAsync('The time zone changed');
  }, [due]);
  return null;
}
