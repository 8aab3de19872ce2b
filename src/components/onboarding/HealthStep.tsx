import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconDisc, MetricDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Row, RowGroup } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import type { PresentStore } from '@/hooks/useHealthStore';
import { health, PROVIDERS } from '@/locales/health';
import { METRIC_NAMES } from '@/locales/metrics';
import { onboarding } from '@/locales/onboarding';

import { Step, type StepPlace } from './Step';

interface Props {
  place: StepPlace;
  present: PresentStore;
  onDone: (connected: boolean) => void;
}

export function HealthStep({ place, present, onDone }: Props): ReactElement {
  const { store, needsProvider } = present;
  const access = useHealthAccess(present);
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
          <InlineError message={needsProvider && health.needsProvider} centered />
          <Button
            label={health.statuses[needsProvider ? 'needsProvider' : 'notConnected'].button.label}
            onPress={connect.run}
          />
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
