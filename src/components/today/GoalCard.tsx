import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { CardButton } from '@/components/ui/Card';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { HEALTHY_BMI } from '@/domain/bmi';
import { fromIsoDate } from '@/domain/days';
import { goalState, type Standing } from '@/domain/goal';
import type { Goal } from '@/domain/model';
import { useStartWeight } from '@/hooks/data/readings';
import { usePaceText } from '@/hooks/usePaceText';
import { useQuantity } from '@/hooks/useQuantity';
import { joinParts, type Part } from '@/locales/quantity';

import { CardFoot } from './CardFoot';
import { GoalBar } from './GoalBar';
import { StandingHead } from './StandingHead';

export function GoalCard({ goal, standing }: { goal: Goal; standing: Standing }): ReactElement {
  const navigation = useNavigation();
  const { t, format, today } = useLocale();
  const { heightCm } = useProfile();
  const weight = useQuantity('weight');
  const pace = usePaceText('weight', standing.pace);
  const { trendKg } = standing;
  const firstKg = useStartWeight(goal.startKg === null ? fromIsoDate(goal.since) : undefined);
  const weights = { start: goal.startKg ?? firstKg ?? trendKg, trend: trendKg, goal: goal.weightKg };
  const state = goalState(weights.start, goal.weightKg, standing, { today, heightCm, unit: weight.unit });

  function figure(): Part[] {
    const way = state.kind === 'keeping' ? state.side : state.kind;
    if (way === 'reached' || way === 'at') return [{ value: t(`goal.${way}`), symbol: '' }];
    return weight
      .distance(trendKg, goal.weightKg)
      .map(({ value, symbol }) => ({ value, symbol: t(`goal.distance.${way}`, { unit: symbol }) }));
  }

  function foot(): { title: string; value?: string } {
    if (state.kind === 'keeping') return { title: t('goal.keeping'), value: weight.text(goal.weightKg) };
    if (state.kind === 'reached')
      return {
        title: t('goal.since', { date: format.pastDate(fromIsoDate(goal.since)) }),
        value: weight.change(weights.start, trendKg),
      };
    const { outlook } = state;
    if (typeof outlook === 'string')
      return { title: t(`goal.noDate.${outlook}`, { bmi: format.number(HEALTHY_BMI.min, 1) }) };
    return { title: t('goal.atThisPace'), value: t('goal.around', { month: format.comingMonth(outlook) }) };
  }

  const spoken = [
    t('goal.title'),
    joinParts(figure()),
    ...(['start', 'trend', 'goal'] as const).map(
      (name) => `${t(`goal.marks.${name}`)} ${weight.text(weights[name])}`,
    ),
    pace,
    Object.values(foot()).join(' '),
  ];
  return (
    <CardButton
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Goal')}
      style={styles.card}
    >
      <StandingHead title={t('goal.title')} icon="flag" standing={standing}>
        <Amount size={figure()[0]?.symbol ? 'heading' : 'title'} parts={figure()} />
      </StandingHead>
      {state.kind !== 'keeping' && (
        <GoalBar done={state.kind === 'reached' ? 1 : state.done} weights={weights} />
      )}
      <CardFoot {...foot()} />
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
});
