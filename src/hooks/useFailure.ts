import { useLocale } from '@/context/locale';
import { isOutOfSpace } from '@/services/database/space';
import { report } from '@/services/report';
import { toast } from '@/services/toast';

interface Failure {
  /** What failed, and that the device is full where that is why. */
  explain(what: string, error: unknown): string;
  announceFailure(what: string, error: unknown): void;
}

export function useFailure(): Failure {
  const { t } = useLocale();
  const explain = (what: string, error: unknown): string =>
    isOutOfSpace(error) ? t('common.outOfSpace', { what }) : what;
  return {
    explain,
    announceFailure: (what, error) => {
      report('an action', error);
      toast.failed(explain(what, error));
    },
  };
}
