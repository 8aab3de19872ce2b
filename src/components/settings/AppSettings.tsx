import type { ReactElement } from 'react';

import { ReminderRow } from '@/components/reminder/ReminderRow';
import { IconTile } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';

import { useLockSetting } from './useLockSetting';

export function AppSettings(): ReactElement | null {
  const { t } = useLocale();
  const { notifier } = useServices();
  const lock = useLockSetting();
  return (
    (lock ?? notifier) && (
      <>
        <SectionLabel title={t('settings.app')} />
        <RowGroup>
          {notifier && <ReminderRow />}
          {lock && <SwitchRow lead={<IconTile name="finger-print" />} title={t('lock.title')} {...lock} />}
        </RowGroup>
      </>
    )
  );
}
