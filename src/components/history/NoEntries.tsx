import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/context/locale';
import { useOpen } from '@/hooks/useOpen';
import { usePickFile } from '@/hooks/usePickFile';

export function NoEntries(): ReactElement {
  const { t } = useLocale();
  const open = useOpen();
  const pickFile = usePickFile();
  return (
    <Notice icon="time" tint="indigo" title={t('history.emptyTitle')} detail={t('history.emptyDetail')}>
      <Button label={t('common.add')} title={t('common.addWithPlus')} onPress={open.newEntry} />
      <Button kind="secondary" label={t('transfer.import')} onPress={pickFile} />
    </Notice>
  );
}
