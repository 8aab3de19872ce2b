import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/locale';

import { useLockSetting } from './useLockSetting';

export function AppSettings(): ReactElement | null {
  const { t } = useLocale();
  const lock = useLockSetting();
  return (
    lock && (
      <>
        <SectionLabel title={t('settings.app')} />
        <RowGroup>
          {lock && <SwitchRow lead={<IconTile name="finger-print" />} title={t('lock.title')} {...lock} />}
        </RowGroup>
      </>
    )
  );
}
