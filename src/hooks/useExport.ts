import { useMutation } from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { toIsoDate } from '@/domain/days';
import type { Instant } from '@/domain/model';
import { transfer } from '@/locales/transfer';
import { explain } from '@/services/failure';
import { exportCsv } from '@/services/exportCsv';
import { toast } from '@/services/toast';

import { useRemember, useRemembered } from './data/preferences';
import { ALL_DATA } from './queryClient';
import { useAction, type Action } from './useAction';

export function useExport(): Action & { lastExport?: Instant } {
  const { repository, files } = useServices();
  const { today } = useLocale();
  const { lastExport } = useRemembered();
  const remember = useRemember();

  const { mutateAsync } = useMutation({
    scope: ALL_DATA,
    mutationFn: async () => {
      if ((await repository.countMeasurements()) === 0) return toast.failed(transfer.nothingToExport);
      await files.shareCsv(`evenkeel-${toIsoDate(today)}.csv`, await exportCsv(repository));
      await remember({ lastExport: new Date().toISOString() });
    },
  });
  const action = useAction(
    () => mutateAsync(),
    (error) => toast.failed(explain(transfer.exportFailed, error)),
  );
  return { ...action, lastExport };
}
