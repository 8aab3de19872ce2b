import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { useOpen } from '@/hooks/useOpen';
import { common } from '@/locales/common';
import { today } from '@/locales/today';

export function FirstWeight(): ReactElement {
  const open = useOpen();
  const { title, value } = useHealthyRange();
  // On a narrow screen the range takes a line of its own, so that its unit is not left behind.
  const gap = useWindowDimensions().width < 375 ? '\n' : ' ';
  return (
    <Notice
      icon="scale"
      tint="indigo"
      title={today.emptyTitle}
      detail={`${today.emptyDetail}\n${title}:${gap}${value}`}
    >
      <Button label={common.add} title={common.addWithPlus} onPress={open.newEntry} />
    </Notice>
  );
}
