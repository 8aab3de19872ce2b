import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOpen } from '@/hooks/useOpen';
import { usePickFile } from '@/hooks/usePickFile';
import { common } from '@/locales/common';
import { history } from '@/locales/history';
import { transfer } from '@/locales/transfer';

export function NoEntries(): ReactElement {
  const open = useOpen();
  const pickFile = usePickFile();
  return (
    <Notice icon="time" tint="indigo" title={history.emptyTitle} detail={history.emptyDetail}>
      <Button label={common.add} title={common.addWithPlus} onPress={open.newEntry} />
      <Button kind="secondary" label={transfer.import} onPress={pickFile} />
    </Notice>
  );
}
