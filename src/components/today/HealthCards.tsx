import { Fragment, type ReactElement } from 'react';

import { HealthStatusRow } from '@/components/settings/HealthSettings';
import { PillButton } from '@/components/ui/Button';
import { RetryRow } from '@/components/ui/RetryRow';
import { RowGroup } from '@/components/ui/Row';
import { CardRow, SectionTitle } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import { METRICS } from '@/domain/metrics';
import { useHealthLink, useHealthReadings } from '@/hooks/data/health';
import { useRemember, useRemembered } from '@/hooks/data/preferences';
import { toast } from '@/services/toast';

import { HealthCard } from './HealthCard';

const GROUPS = ['activity', 'heart'] as const;

export function HealthCards(): ReactElement | null {
  const { t } = useLocale();
  const link = useHealthLink();
  const connected = link?.status === 'connected';
  const { healthHidden } = useRemembered();
  const remember = useRemember();
  const metrics = link?.store.metrics ?? [];
  const { states, retry } = useHealthReadings(metrics);
  if (!link || (healthHidden && !connected)) return null;

  function hide(): void {
    void remember({ healthHidden: 'true' });
    toast.done(t('health.hidden'));
  }

  return (
    <>
      {link.status === 'needsProvider' && (
        <RowGroup>
          <HealthStatusRow link={link} />
        </RowGroup>
      )}
      {GROUPS.map((group, index) => (
        <Fragment key={group}>
          <SectionTitle title={t(`health.groups.${group}`)}>
            {index === 0 && !connected && <PillButton {...t('health.hide')} onPress={hide} />}
          </SectionTitle>
          {index === 0 && retry && <RetryRow title={t('health.notUpdated')} onRetry={retry} />}
          <CardRow>
            {metrics
              .filter((metric) => METRICS[metric].group === group)
              .map((metric) => (
                <HealthCard key={metric} metric={metric} state={states[metrics.indexOf(metric)]} />
              ))}
          </CardRow>
        </Fragment>
      ))}
    </>
  );
}
