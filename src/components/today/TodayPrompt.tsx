import type { ReactElement } from 'react';

import { useLocale } from '@/context/locale';
import { isBackupDue } from '@/domain/backup/keeping';
import { fromIsoDate, toIsoDate } from '@/domain/days';
import { useBackupTrouble, useUnsaved } from '@/hooks/data/backup';
import { useRemember, useRemembered } from '@/hooks/data/preferences';
import { useBackUp } from '@/hooks/useBackUp';

import { Prompt } from './Prompt';
import { ReminderOffer } from './ReminderOffer';

/** The most pressing thing that there is to offer, if any. */
export function TodayPrompt(): ReactElement | null {
  const { t, today } = useLocale();
  const { backupPutOff } = useRemembered();
  const remember = useRemember();
  const backUp = useBackUp();
  const trouble = useBackupTrouble();
  const unsaved = useUnsaved();

  if (trouble) {
    return (
      <Prompt
        icon="folder-open"
        title={t(`backup.troubles.${trouble}`)}
        accept={{
          label: t(trouble === 'failed' ? 'backup.now' : 'backup.chooseFolder'),
          onPress: backUp.now,
        }}
      />
    );
  }
  if (!unsaved) return null;
  if (isBackupDue(unsaved, backupPutOff ? fromIsoDate(backupPutOff) : null, today)) {
    return (
      <Prompt
        icon="shield-checkmark"
        title={t('backup.unsaved', { count: unsaved.count })}
        accept={{ label: t(backUp.busy ? 'transfer.exporting' : 'backup.now'), onPress: backUp.now }}
        decline={{
          label: t('backup.later'),
          onPress: () => void remember({ backupPutOff: toIsoDate(today) }),
        }}
      />
    );
  }
  return <ReminderOffer />;
}
