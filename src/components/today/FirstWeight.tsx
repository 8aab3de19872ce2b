import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { useOpen } from '@/hooks/useOpen';
import { common } from '@/locales/common';
import { today } from '@/locales/today';

export function FirstWeight(): ReactElement {
  const open = useOpen();
  const { title, value } = useHealthyRange();
  return (
    <Notice
      icon="scale"
      tint="indigo"
      title={today.emptyTitle}
      detail={`${today.emptyDetail}\n${title}: ${value}`}
    >
      <Button label={common.add} title={common.addWithPlus} onPress={open.newEntry} />
    </Notice>
  );
}
