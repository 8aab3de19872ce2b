import type { ReactElement } from 'react';

import { AboutSettings } from '@/components/settings/AboutSettings';
import { BodySettings } from '@/components/settings/BodySettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { HealthSettings } from '@/components/settings/HealthSettings';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { SectionLabel } from '@/components/ui/Section';
import { TabPage, TabTitle } from '@/components/ui/TabPage';
import { useHealthLink } from '@/hooks/data/health';
import { common } from '@/locales/common';
import { settings } from '@/locales/settings';

export function SettingsScreen({ route }: { route: { params?: { show: 'health' } } }): ReactElement {
  const link = useHealthLink();
  return (
    <TabPage>
      <TabTitle title={common.tabs.Settings} />
      <SectionLabel title={settings.body} />
      <BodySettings />
      {link && <HealthSettings link={link} cue={route.params} />}
      <SectionLabel title={settings.theme} />
      <ThemePicker />
      <SectionLabel title={settings.yourData} />
      <DataSettings />
      <SectionLabel title={settings.about} />
      <AboutSettings />
    </TabPage>
  );
}
