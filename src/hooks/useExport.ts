import { useQuery } from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { toIsoDate } from '@/domain/days';
import type { Instant } from '@/domain/model';
import { transfer } from '@/locales/transfer';
import { exportCsv } from '@/services/exportCsv';
import { toast } from '@/services/toast';

import { useAction, type Action } from './useAction';

export function useExport(): Action & { lastExport: Instant | null } {
  const { repository, preferences, files } = useServices();
  const { today } = useLocale();
  const last = useQuery({ queryKey: ['lastExport'], queryFn: () => preferences.getLastExport() });

  const action = useAction(
    async () => {
      if ((await repository.countMeasurements()) === 0) return toast.failed(transfer.nothingToExport);
      await files.shareCsv(`evenkeel-${toIsoDate(today)}.csv`, await exportCsv(repository));
      await preferences.setLastExport(new Date().toISOString());
      await last.refetch();
    },
    () => toast.failed(transfer.exportFailed),
  );
  return { ...action, lastExport: last.data ?? null };
}
