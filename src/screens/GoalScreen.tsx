import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BmiPreview } from '@/components/editor/BmiPreview';
import { DateTimeField } from '@/components/editor/DateTimeField';
import { RulerCard } from '@/components/editor/RulerCard';
import { FIRST_RESTING_KG } from '@/components/editor/WeightCard';
import { useGoalForm } from '@/components/goal/useGoalForm';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { IconDisc, MetricDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { bmiOf } from '@/domain/bmi';
import { standingOf } from '@/domain/goal';
import { NO_READINGS } from '@/domain/readings';
import { useOverview } from '@/hooks/data/readings';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { GUTTER } from '@/theme/layout';

export function GoalScreen(): ReactElement {
  const { t, today } = useLocale();
  const { goal, heightCm } = useProfile();
  const { weight, date, startKg, error, save, remove } = useGoalForm();
  const healthy = useHealthyRange();
  const trendKg = standingOf(useOverview().data?.weightKg ?? NO_READINGS, today)?.trendKg;
  const outside = weight.value !== null && bmiOf(weight.value, heightCm).category !== 'healthy';
  const figure = (kg: number | null | undefined): ReactElement => (
    <Text tone="muted">{kg ? weight.measure.text(kg) : t('common.noValue')}</Text>
  );

  return (
    <Page
      header={<PageHeader modal title={t('goal.title')} />}
      footer={
        <>
          <InlineError message={error} centered />
          <Button label={t('common.save')} onPress={save} />
        </>
      }
    >
      <RulerCard field={weight} resting={trendKg ?? FIRST_RESTING_KG} onSubmit={save}>
        <Divider />
        <BmiPreview weightKg={weight.value} />
        {outside && (
          <Text size="caption" tone="muted">
            {t('goal.outside', { range: healthy.value })}
          </Text>
        )}
      </RulerCard>
      <RowGroup>
        <View>
          <Row lead={<IconDisc icon="calendar" tint="blue" />} title={t('goal.from')}>
            <DateTimeField label={t('goal.from')} mode="date" field={date} />
          </Row>
          <InlineError message={date.error} />
        </View>
        <Row lead={<MetricDisc metric="weight" />} title={t('goal.trendThen')}>
          {figure(startKg)}
        </Row>
        <Row lead={<IconDisc icon="analytics" tint="indigo" />} title={t('goal.trendNow')}>
          {figure(trendKg)}
        </Row>
      </RowGroup>
      <Footnote text={t('goal.yours')} />
      {goal && (
        <View style={styles.last}>
          <Button kind="quietDanger" label={t('goal.remove')} onPress={remove} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  last: { marginTop: 'auto', marginBottom: -GUTTER },
});
