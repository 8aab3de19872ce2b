import { Fragment, type ReactElement } from 'react';

import { HealthStatusRow } from '@/components/settings/HealthSettings';
import { RowGroup } from '@/components/ui/Row';
import { CardRow, SectionTitle } from '@/components/ui/Section';
import { METRICS } from '@/domain/metrics';
import { useHealthStore } from '@/hooks/useHealthStore';
import { health } from '@/locales/health';

import { HealthCard } from './HealthCard';

const GROUPS = ['activity', 'heart'] as const;

export function HealthCards(): ReactElement | null {
  const present = useHealthStore();
  if (!present) return null;
  return (
    <>
      {present.needsProvider && (
        <RowGroup>
          <HealthStatusRow present={present} />
        </RowGroup>
      )}
      {GROUPS.map((group) => (
        <Fragment key={group}>
          <SectionTitle title={health.groups[group]} />
          <CardRow>
            {present.store.metrics
              .filter((metric) => METRICS[metric].source === group)
              .map((metric) => (
                <HealthCard key={metric} metric={metric} />
              ))}
          </CardRow>
        </Fragment>
      ))}
    </>
  );
}
