import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReminderRow } from '@/components/reminder/ReminderRow';
import { IconTile } from '@/components/ui/Icon';
import { RowButton, RowGroup } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { codeOf, LANGUAGES } from '@/locales/languages';

import { useLockSetting } from './useLockSetting';

export function AppSettings(): ReactElement {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { notifier } = useServices();
  const lock = useLockSetting();
  return (
    <RowGroup>
      {notifier && <ReminderRow />}
      {lock && <SwitchRow lead={<IconTile name="finger-print" />} title={t('lock.title')} {...lock} />}
      <RowButton
        lead={<IconTile name="language" />}
        title={t('language.title')}
        value={LANGUAGES.find(({ code }) => code === codeOf(language))?.name}
        onPress={() => navigation.navigate('Language')}
      />
    </RowGroup>
  );
}
