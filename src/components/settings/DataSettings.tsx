import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { RowButton, RowGroup } from '@/components/ui/Row';
import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { useEntryCount } from '@/hooks/data/readings';
import { usePickFile } from '@/hooks/usePickFile';
import { useUndoImport } from '@/hooks/useUndoImport';

import { useBackupStatus } from './useBackupStatus';
import { useExport } from './useExport';
import { useReset } from './useReset';

export function DataSettings(): ReactElement {
  const { t, format } = useLocale();
  const { run, busy, lastExport } = useExport();
  const pickFile = usePickFile();
  const reset = useReset();
  const exported = lastExport
    ? t('transfer.lastExport', { when: format.moment(lastExport) })
    : t('transfer.neverExported');
  const navigation = useNavigation();
  const backedUp = useBackupStatus();
  const confirm = useConfirm();
  const undoImport = useUndoImport();
  const count = useEntryCount({ inLastImport: true }) ?? 0;

  async function askToUndo(): Promise<void> {
    if (
      await confirm({
        title: t('transfer.undoTitle'),
        message: t('transfer.undoMessage', { count }),
        confirm: t('transfer.undo'),
      })
    )
      undoImport();
  }

  return (
    <RowGroup>
      <RowButton
        lead={<IconTile name="shield-checkmark" />}
        title={t('backup.title')}
        detail={backedUp}
        onPress={() => navigation.navigate('Backup')}
      />
      <RowButton
        lead={<IconTile name="share-outline" />}
        title={t('transfer.export')}
        detail={busy ? t('transfer.exporting') : exported}
        onPress={run}
      />
      <RowButton
        lead={<IconTile name="download-outline" />}
        title={t('transfer.import')}
        detail={t('transfer.importDetail')}
        onPress={pickFile}
      />
      {count > 0 && (
        <RowButton
          lead={<IconTile name="arrow-undo" />}
          title={t('transfer.undo')}
          detail={t('common.entries', { count })}
          onPress={() => void askToUndo()}
        />
      )}
      <RowButton
        lead={<IconTile name="trash" tone="danger" />}
        title={t('settings.reset')}
        tone="danger"
        onPress={reset}
      />
    </RowGroup>
  );
}
