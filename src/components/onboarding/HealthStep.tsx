import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconDisc, MetricDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Row, RowGroup } from '@/components/ui/Row';
import type { HealthLink } from '@/hooks/data/health';
import { useAction } from '@/hooks/useAction';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { health, PROVIDERS } from '@/locales/health';
import { METRIC_NAMES } from '@/locales/metrics';
import { onboarding } from '@/locales/onboarding';

import { Step, type StepPlace } from './Step';

interface Props {
  place: StepPlace;
  link: HealthLink;
  onDone: (connected: boolean) => void;
}

export function HealthStep({ place, link, onDone }: Props): ReactElement {
  const { store, status } = link;
  const access = useHealthAccess(link);
  const connect = useAction(async () => {
    if (await access.request()) onDone(true);
  });

  return (
    <Step
      place={place}
      title={onboarding.healthTitle}
      detail={onboarding.healthDetail(PROVIDERS[store.provider].name)}
      buttons={
        <>
          <InlineError message={status === 'needsProvider' && health.needsProvider} centered />
          <Button label={health.statuses[status].button.label} onPress={connect.run} />
          <Button kind="plain" label={onboarding.skip} onPress={() => onDone(false)} />
        </>
      }
    >
      <RowGroup>
        <Row strong lead={<IconDisc icon="lock-closed" tint="green" />} {...onboarding.healthPromise} />
      </RowGroup>
      <RowGroup>
        {store.metrics.map((metric) => (
          <Row key={metric} lead={<MetricDisc metric={metric} />} title={METRIC_NAMES[metric].label} />
        ))}
      </RowGroup>
    </Step>
  );
}
