import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { InSight } from '@/components/ui/InSight';
import { Row, RowButton, RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { useProfile } from '@/context/profile';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import type { PresentStore } from '@/hooks/useHealthStore';
import { health } from '@/locales/health';
import { TINTS } from '@/theme/palette';

export function HealthStatusRow({ present }: { present: PresentStore }): ReactElement {
  const { healthConnected } = useProfile();
  const { connect, manage } = useHealthAccess(present);
  const status = present.needsProvider ? 'needsProvider' : healthConnected ? 'connected' : 'notConnected';
  const { title, detail, button } = health.statuses[status];
  return (
    <Row lead={<IconTile name="heart" color={TINTS.coral} />} title={title} detail={detail}>
      <PillButton {...button} onPress={status === 'connected' ? manage : connect} />
    </Row>
  );
}

export function HealthSettings({ present, cue }: { present: PresentStore; cue?: object }): ReactElement {
  const { healthConnected } = useProfile();
  const { disconnect } = useHealthAccess(present);
  return (
    <>
      <InSight cue={cue}>
        <SectionLabel title={health.title} />
      </InSight>
      <RowGroup>
        <HealthStatusRow present={present} />
        {healthConnected && (
          <RowButton lead={<IconTile name="pause" />} title={health.disconnect} onPress={disconnect} />
        )}
      </RowGroup>
    </>
  );
}
