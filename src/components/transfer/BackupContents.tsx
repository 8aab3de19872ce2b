import type { ReactElement } from 'react';

import { Fact } from '@/components/ui/Fact';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Row';
import { Footnote } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import { useProfileIfAny } from '@/context/profile';
import { dayOf } from '@/domain/days';
import { unitsOf } from '@/domain/unitChoice';
import type { RestorePlan } from '@/hooks/data/restore';
import { useMeasure } from '@/hooks/useQuantity';
import { listUnits } from '@/locales/quantity';

export function BackupContents({
  plan: {
    backup: { madeAt, profile, entries },
    entries: wanted,
  },
}: {
  plan: RestorePlan;
}): ReactElement {
  const { t, format } = useLocale();
  const hasProfile = useProfileIfAny() !== null;
  const units = unitsOf(profile);
  const height = useMeasure('heightCm', { unit: units.height });
  const weight = useMeasure('weightKg', { unit: units.weight });
  const [last, first] = [entries[0], entries.at(-1)];
  const here = entries.length - wanted.length;

  return (
    <>
      <Notice
        icon="shield-checkmark"
        tint="green"
        title={t('backup.madeOn', { date: format.fullDate(dayOf(madeAt)) })}
        detail={format.time(madeAt)}
      />
      <RowGroup>
        <Fact
          title={t('backup.entries')}
          caption={
            first && last && format.dateRange({ from: dayOf(first.takenAt), to: dayOf(last.takenAt) }, true)
          }
          value={format.number(entries.length)}
        />
        <Fact title={height.name} value={height.text(profile.heightCm)} />
        <Fact title={t('settings.units')} value={listUnits(units, t)} />
        {profile.goal && <Fact title={t('goal.title')} value={weight.text(profile.goal.weightKg)} />}
      </RowGroup>
      {here > 0 && <Footnote text={t('transfer.duplicates', { count: here })} />}
      {hasProfile && <Footnote text={t('backup.merges')} />}
    </>
  );
}
