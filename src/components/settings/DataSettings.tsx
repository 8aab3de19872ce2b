import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { RowButton, RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { usePickFile } from '@/hooks/usePickFile';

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
  return (
    <RowGroup>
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
      <RowButton
        lead={<IconTile name="trash" tone="danger" />}
        title={t('settings.reset')}
        tone="danger"
        onPress={reset}
      />
    </RowGroup>
  );
}
