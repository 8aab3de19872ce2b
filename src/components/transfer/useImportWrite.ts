import { useState } from 'react';

import { useLocale } from '@/context/locale';
import type { EntryValues } from '@/domain/model';
import { useAddEntries } from '@/hooks/data/entries';
import type { Action } from '@/hooks/useAction';
import { useSave } from '@/hooks/useSave';

/** Stores all the entries or none. `done` runs from 0 to 1. It reports by toast, as it outlasts a closed screen. */
export function useImportWrite(): Action<[readonly EntryValues[]]> & { done: number } {
  const { t } = useLocale();
  const [done, setDone] = useState(0);
  const add = useAddEntries(setDone);

  const action = useSave(
    async (entries: readonly EntryValues[]) => {
      setDone(0);
      await add(entries);
      return t('transfer.imported', { count: entries.length });
    },
    { failure: t('transfer.importFailed') },
  );
  return { ...action, done };
}
