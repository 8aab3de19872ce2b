import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { toIsoDate } from '@/domain/days';
import type { Instant } from '@/domain/model';
import { useRemember, useRemembered } from '@/hooks/data/preferences';
import { useAction, type Action } from '@/hooks/useAction';
import { useFailure } from '@/hooks/useFailure';
import { exportCsv } from '@/services/exportCsv';
import { toast } from '@/services/toast';

export function useExport(): Action & { lastExport?: Instant } {
  const { announceFailure } = useFailure();
  const { repository, files } = useServices();
  const { t, today } = useLocale();
  const { lastExport } = useRemembered();
  const remember = useRemember();

  // A reset may have come since, and must leave no trace of the export.
  async function record(saved: boolean): Promise<void> {
    if (saved && (await repository.getProfile())) await remember({ lastExport: new Date().toISOString() });
  }

  const action = useAction(async () => {
    const text = await exportCsv(repository);
    if (text === null) toast.failed(t('transfer.nothingToExport'));
    else
      files
        .save({ name: `evenkeel-${toIsoDate(today)}.csv`, mimeType: 'text/csv', text })
        .then(record)
        .catch((error) => announceFailure(t('transfer.exportFailed'), error));
  }, t('transfer.exportFailed'));
  return { ...action, lastExport };
}
