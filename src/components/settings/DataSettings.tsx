import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { RowButton, RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { usePickFile } from '@/hooks/usePickFile';
import { settings } from '@/locales/settings';
import { transfer } from '@/locales/transfer';

import { useExport } from './useExport';
import { useReset } from './useReset';

export function DataSettings(): ReactElement {
  const { format } = useLocale();
  const { run, busy, lastExport } = useExport();
  const pickFile = usePickFile();
  const reset = useReset();
  const exported = lastExport ? transfer.lastExport(format.moment(lastExport)) : transfer.neverExported;
  return (
    <RowGroup>
      <RowButton
        lead={<IconTile name="share-outline" />}
        title={transfer.export}
        detail={busy ? transfer.exporting : exported}
        onPress={run}
      />
      <RowButton
        lead={<IconTile name="download-outline" />}
        title={transfer.import}
        detail={transfer.importDetail}
        onPress={pickFile}
      />
      <RowButton
        lead={<IconTile name="trash" tone="danger" />}
        title={settings.reset}
        tone="danger"
        onPress={reset}
      />
    </RowGroup>
  );
}
