import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/context/locale';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { useOpen } from '@/hooks/useOpen';

export function FirstWeight(): ReactElement {
  const { t } = useLocale();
  const open = useOpen();
  const { title, value } = useHealthyRange();
  // On a narrow screen the range takes a line of its own, so that its unit is not left behind.
  const gap = useWindowDimensions().width < 375 ? '\n' : ' ';
  return (
    <Notice
      icon="scale"
      tint="indigo"
      title={t('today.emptyTitle')}
      detail={`${t('today.emptyDetail')}\n${title}:${gap}${value}`}
    >
      <Button label={t('common.add')} title={t('common.addWithPlus')} onPress={open.newEntry} />
    </Notice>
  );
}
