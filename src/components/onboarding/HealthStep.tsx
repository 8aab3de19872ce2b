import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconDisc, MetricDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Row, RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import type { HealthLink } from '@/hooks/data/health';
import { useAction } from '@/hooks/useAction';
import { useHealthAccess } from '@/hooks/useHealthAccess';

import { Step, type StepPlace } from './Step';

interface Props {
  place: StepPlace;
  link: HealthLink;
  onDone: (connected: boolean) => void;
}

export function HealthStep({ place, link, onDone }: Props): ReactElement {
  const { t } = useLocale();
  const { store, status } = link;
  const access = useHealthAccess(link);
  const connect = useAction(async () => {
    if (await access.request()) onDone(true);
  });

  return (
    <Step
      place={place}
      title={t('onboarding.healthTitle')}
      detail={t('onboarding.healthDetail', { provider: t(`providers.${store.provider}.name`) })}
      buttons={
        <>
          <InlineError message={status === 'needsProvider' && t('health.needsProvider')} centered />
          <Button label={t(`health.statuses.${status}.button.label`)} onPress={connect.run} />
          <Button kind="plain" label={t('onboarding.skip')} onPress={() => onDone(false)} />
        </>
      }
    >
      <RowGroup>
        <Row strong lead={<IconDisc icon="lock-closed" tint="green" />} {...t('onboarding.healthPromise')} />
      </RowGroup>
      <RowGroup>
        {store.metrics.map((metric) => (
          <Row key={metric} lead={<MetricDisc metric={metric} />} title={t(`metrics.${metric}`)} />
        ))}
      </RowGroup>
    </Step>
  );
}
