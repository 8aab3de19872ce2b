import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { toIsoDate } from '@/domain/days';
import type { Instant } from '@/domain/model';
import { transfer } from '@/locales/transfer';
import { explain } from '@/services/failure';
import { exportCsv } from '@/services/exportCsv';
import { toast } from '@/services/toast';

import { useRemember, useRemembered } from './data/preferences';
import { useAction, type Action } from './useAction';

export function useExport(): Action & { lastExport?: Instant } {
  const { repository, files } = useServices();
  const { today } = useLocale();
  const { lastExport } = useRemembered();
  const remember = useRemember();

  const failed = (error: Error): void => toast.failed(explain(transfer.exportFailed, error));

  // A reset may have come since, and must leave no trace of the export.
  async function record(saved: boolean): Promise<void> {
    if (saved && (await repository.getProfile())) await remember({ lastExport: new Date().toISOString() });
  }

  const action = useAction(async () => {
    const text = await exportCsv(repository);
    if (text === null) toast.failed(transfer.nothingToExport);
    else
      files
        .save({ name: `evenkeel-${toIsoDate(today)}.csv`, mimeType: 'text/csv', text })
        .then(record)
        .catch(failed);
  }, failed);
  return { ...action, lastExport };
}
