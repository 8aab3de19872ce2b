import type { ReactElement } from 'react';

import { AboutSettings } from '@/components/settings/AboutSettings';
import { AppSettings } from '@/components/settings/AppSettings';
import { BodySettings } from '@/components/settings/BodySettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { HealthSettings } from '@/components/settings/HealthSettings';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { SectionLabel } from '@/components/ui/Section';
import { TabPage, TabTitle } from '@/components/ui/TabPage';
import { useLocale } from '@/context/locale';
import { useHealthLink } from '@/hooks/data/health';

export function SettingsScreen({ route }: { route: { params?: { show: 'health' } } }): ReactElement {
  const { t } = useLocale();
  const link = useHealthLink();
  return (
    <TabPage>
      <TabTitle title={t('common.tabs.Settings')} />
      <SectionLabel title={t('settings.body')} />
      <BodySettings />
      <SectionLabel title={t('settings.app')} />
      <AppSettings />
      <SectionLabel title={t('settings.theme')} />
      <ThemePicker />
      {link && <HealthSettings link={link} cue={route.params} />}
      <SectionLabel title={t('settings.yourData')} />
      <DataSettings />
      <SectionLabel title={t('settings.about')} />
      <AboutSettings />
    </TabPage>
  );
}
