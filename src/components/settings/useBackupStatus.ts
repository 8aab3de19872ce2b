import { useLocale } from '@/context/locale';
import { useBackupTrouble } from '@/hooks/data/backup';
import { useRemembered } from '@/hooks/data/preferences';

export function useBackupStatus(): string {
  const { t, format } = useLocale();
  const { lastBackup } = useRemembered();
  const trouble = useBackupTrouble();
  if (trouble) return t(`backup.troubles.${trouble}`);
  return lastBackup ? t('backup.last', { when: format.moment(lastBackup) }) : t('backup.never');
}
