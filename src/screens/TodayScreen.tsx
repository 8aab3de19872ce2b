import type { ReactElement } from 'react';

import { BmiHero } from '@/components/today/BmiHero';
import { BodyCard } from '@/components/today/BodyCard';
import { FirstWeight } from '@/components/today/FirstWeight';
import { HealthCards } from '@/components/today/HealthCards';
import { TodayHeader } from '@/components/today/TodayHeader';
import { WaistHero } from '@/components/today/WaistHero';
import { WeekStrip } from '@/components/today/WeekStrip';
import { ReadFailure } from '@/components/ui/Notice';
import { CardRow } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabPage } from '@/components/ui/TabPage';
import { useOverview } from '@/hooks/data/readings';

export function TodayScreen(): ReactElement {
  const { data, isError, refetch } = useOverview();

  function body(): ReactElement {
    if (isError) return <ReadFailure onRetry={refetch} />;
    if (!data) return <Skeleton card height={340} />;
    const { weightKg: weight, waistCm: waist } = data;
    if (weight.newest) {
      return (
        <>
          <BmiHero weight={weight.newest} />
          <CardRow>
            <BodyCard metric="weight" recent={weight} />
            <BodyCard metric="waist" recent={waist} />
          </CardRow>
        </>
      );
    }
    if (!waist.newest) return <FirstWeight />;
    return (
      <>
        <WaistHero waist={waist.newest} previous={waist.previous} />
        <BodyCard metric="weight" recent={weight} />
      </>
    );
  }

  return (
    <TabPage>
      <TodayHeader />
      <WeekStrip loggedDays={data ? [...data.weightKg.days, ...data.waistCm.days] : []} />
      {body()}
      <HealthCards />
    </TabPage>
  );
}
