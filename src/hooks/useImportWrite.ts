import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import type { EntryValues } from '@/domain/model';
import { round } from '@/domain/rounding';
import { inBatches } from '@/domain/transfer/batches';
import { transfer } from '@/locales/transfer';
import { explain } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { useAction, type Action } from './useAction';
import { useEntriesChanged } from './useEntryWrites';
import { useFormExit } from './useFormExit';

/** Stores all the entries or none. `done` runs from 0 to 1. It reports by toast, as it outlasts a closed screen. */
export function useImportWrite(): Action<[readonly EntryValues[]]> & { done: number } {
  const { repository } = useServices();
  const { format } = useLocale();
  const changed = useEntriesChanged();
  const exit = useFormExit(false);
  const [done, setDone] = useState(0);

  const action = useAction(
    async (entries: readonly EntryValues[]) => {
      if (exit.hasLeft()) return;
      setDone(0);
      await repository.addMeasurements(inBatches(entries, randomUUID, new Date()), (written) =>
        setDone(round(written / entries.length, 2)),
      );
      await changed();
      haptics.saved();
      toast.done(transfer.imported(format.number(entries.length)));
      exit.leave();
    },
    (error) => toast.failed(explain(transfer.importFailed, error)),
  );
  return { ...action, done };
}
