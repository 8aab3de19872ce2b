import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice, ReadFailure } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocale } from '@/context/locale';
import type { HeldFile } from '@/context/pickedFile';
import { BackupRefusal } from '@/domain/backup/read';
import { useRestore, useRestorePlan } from '@/hooks/data/restore';
import { usePickFile } from '@/hooks/usePickFile';
import { useSave } from '@/hooks/useSave';

import { BackupContents } from './BackupContents';
import { WorkButton } from './WorkButton';

export function RestoreFile({ file }: { file: HeldFile }): ReactElement {
  const { t } = useLocale();
  const { data: plan, error, refetch } = useRestorePlan(file);
  const [done, setDone] = useState(0);
  const restore = useRestore(setDone);
  const pickFile = usePickFile();
  const count = plan?.backup.entries.length ?? 0;
  const write = useSave(async () => (plan ? restore(plan).then(() => t('backup.restored')) : null), {
    failure: t('backup.restoreFailed'),
  });

  const footer = error ? (
    <Button label={t('transfer.chooseAnother')} onPress={pickFile} />
  ) : (
    <WorkButton
      label={
        write.busy ? t('backup.restoring') : plan ? t('backup.confirm', { count }) : t('transfer.reading')
      }
      done={write.busy ? done : undefined}
      disabled={!plan}
      onPress={write.run}
    />
  );

  return (
    <Page header={<PageHeader title={t('backup.restoreTitle')} />} footer={footer}>
      {error instanceof BackupRefusal ? (
        <Notice
          icon="alert-circle"
          tint="coral"
          title={t('backup.refused')}
          detail={t(`backup.refusals.${error.problem}`)}
        />
      ) : (
        error && <ReadFailure onRetry={refetch} />
      )}
      {plan ? <BackupContents plan={plan} /> : !error && <Skeleton card height={220} />}
    </Page>
  );
}
