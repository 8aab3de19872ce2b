import type { ReactElement } from 'react';

import { TextCard } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { UNIT_OPTIONS } from '@/domain/model';
import { UNIT_KINDS, unitsOf, withUnits } from '@/domain/unitChoice';
import { useChangeSetting } from '@/hooks/data/profile';

export function UnitsScreen(): ReactElement {
  const { t } = useLocale();
  const units = unitsOf(useProfile());
  const change = useChangeSetting();
  return (
    <Page header={<PageHeader title={t('settings.eachUnit')} />}>
      {UNIT_KINDS.map((kind) => (
        <TextCard key={kind} title={t(`settings.unitKinds.${kind}`)} detail={t(`unitNames.${units[kind]}`)}>
          <Segmented
            label={t(`settings.unitKinds.${kind}`)}
            options={UNIT_OPTIONS[kind]}
            value={units[kind]}
            titleOf={(unit) => t(`units.${unit}`)}
            spokenOf={(unit) => `${t(`units.${unit}`)}, ${t(`unitNames.${unit}`)}`}
            onChange={(unit) => change((stored) => withUnits(stored, { [kind]: unit }))}
          />
        </TextCard>
      ))}
      <Footnote text={t('settings.unitsEffect')} />
    </Page>
  );
}
