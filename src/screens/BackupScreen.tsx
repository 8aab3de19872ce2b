import type { ReactElement } from 'react';

import { useBackupStatus } from '@/components/settings/useBackupStatus';
import { Button } from '@/components/ui/Button';
import { IconDisc, IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowButton, RowGroup } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { useUnsaved } from '@/hooks/data/backup';
import { useRemember, useRemembered } from '@/hooks/data/preferences';
import { useBackUp } from '@/hooks/useBackUp';
import { usePickFile } from '@/hooks/usePickFile';

export function BackupScreen(): ReactElement {
  const { t } = useLocale();
  const { folders } = useServices().files;
  const { backupFolder } = useRemembered();
  const remember = useRemember();
  const backUp = useBackUp();
  const pickFile = usePickFile();
  const status = useBackupStatus();
  const count = useUnsaved()?.count ?? 0;

  return (
    <Page
      header={<PageHeader title={t('backup.title')} />}
      footer={
        <Button
          label={t(backUp.busy ? 'transfer.exporting' : 'backup.now')}
          disabled={backUp.busy}
          onPress={backUp.now}
        />
      }
    >
      <Notice
        icon="shield-checkmark"
        tint={count > 0 ? 'blue' : 'green'}
        title={status}
        detail={count > 0 ? t('backup.unsaved', { count }) : t('backup.holds')}
      />
      <RowGroup>
        {folders && (
          <SwitchRow
            lead={<IconTile name="sync" />}
            title={t('backup.automatic')}
            caption={t('backup.automaticDetail')}
            value={!!backupFolder}
            onChange={(on) => (on ? backUp.intoAnotherFolder() : void remember({ backupFolder: '' }))}
          />
        )}
        {backupFolder ? (
          <RowButton
            lead={<IconTile name="folder-open" />}
            title={t('backup.chooseFolder')}
            onPress={backUp.intoAnotherFolder}
          />
        ) : null}
        <RowButton
          lead={<IconTile name="download-outline" />}
          title={t('backup.restoreOrImport')}
          onPress={pickFile}
        />
      </RowGroup>
      <RowGroup>
        <Row strong lead={<IconDisc icon="phone-portrait" tint="orange" />} {...t('backup.elsewhere')} />
        <Row strong lead={<IconDisc icon="lock-open" tint="violet" />} {...t('backup.unencrypted')} />
      </RowGroup>
    </Page>
  );
}
