import type { ReactElement } from 'react';

import { BmiHero } from '@/components/today/BmiHero';
import { BodyCard } from '@/components/today/BodyCard';
import { FirstWeight } from '@/components/today/FirstWeight';
import { GoalCard } from '@/components/today/GoalCard';
import { HealthCards } from '@/components/today/HealthCards';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TodayPrompt } from '@/components/today/TodayPrompt';
import { TrendCard } from '@/components/today/TrendCard';
import { WaistHero } from '@/components/today/WaistHero';
import { WeekStrip } from '@/components/today/WeekStrip';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { ReadFailure } from '@/components/ui/Notice';
import { CardRow } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabPage } from '@/components/ui/TabPage';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { standingOf } from '@/domain/goal';
import { useOverview } from '@/hooks/data/readings';

export function TodayScreen(): ReactElement {
  const { data, isError, refetch } = useOverview();
  const { today } = useLocale();
  const { goal } = useProfile();

  function body(): ReactElement {
    if (isError) return <ReadFailure onRetry={refetch} />;
    if (!data) return <Skeleton card height={340} />;

    const { weightKg: weight, waistCm: waist } = data;
    const standing = standingOf(weight, today);
    if (weight.newest && standing) {
      return (
        <>
          <BmiHero weight={weight.newest} />
          <CardRow>
            <BodyCard metric="weight" recent={weight} />
            <BodyCard metric="waist" recent={waist} />
          </CardRow>
          {goal ? (
            <GoalCard goal={goal} standing={standing} />
          ) : (
            <TrendCard standing={weight.days.length > 1 ? standing : null} />
          )}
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
      <AfterFirstPaint>
        <TodayPrompt />
        <HealthCards />
      </AfterFirstPaint>
    </TabPage>
  );
}
