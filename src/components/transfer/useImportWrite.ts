import { useState } from 'react';

import { useLocale } from '@/context/locale';
import type { ImportedValues } from '@/domain/model';
import { useAddEntries } from '@/hooks/data/entries';
import type { Action } from '@/hooks/useAction';
import { useSave } from '@/hooks/useSave';
import { useUndoImport } from '@/hooks/useUndoImport';
import { toast } from '@/services/toast';

/** Stores all the entries or none. `done` runs from 0 to 1. It reports by toast, as it outlasts a closed screen. */
export function useImportWrite(): Action<[readonly ImportedValues[]]> & { done: number } {
  const { t } = useLocale();
  const [done, setDone] = useState(0);
  const undo = useUndoImport();
  const add = useAddEntries(setDone);

  const action = useSave(
    async (entries: readonly ImportedValues[]) => {
      setDone(0);
      // An Undo that is still on offer would act on this import, or bring back an entry marked as the last one's.
      toast.withdrawAll();
      await add(entries);
      return t('transfer.imported', { count: entries.length });
    },
    { failure: t('transfer.importFailed'), undo },
  );
  return { ...action, done };
}
