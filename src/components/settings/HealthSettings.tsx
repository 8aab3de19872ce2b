import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { InSight } from '@/components/ui/InSight';
import { Row, RowButton, RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { HealthLink } from '@/hooks/data/health';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { TINTS } from '@/theme/palette';

export function HealthStatusRow({ link }: { link: HealthLink }): ReactElement {
  const { t } = useLocale();
  const { connect, manage } = useHealthAccess(link);
  const { status } = link;
  const { title, detail, button } = t(`health.statuses.${status}`);
  return (
    <Row lead={<IconTile name="heart" color={TINTS.coral} />} title={title} detail={detail}>
      <PillButton {...button} onPress={status === 'connected' ? manage : connect} />
    </Row>
  );
}

export function HealthSettings({ link, cue }: { link: HealthLink; cue?: object }): ReactElement {
  const { t } = useLocale();
  const { disconnect } = useHealthAccess(link);
  return (
    <>
      <InSight cue={cue}>
        <SectionLabel title={t('health.title')} />
      </InSight>
      <RowGroup>
        <HealthStatusRow link={link} />
        {link.status === 'connected' && (
          <RowButton lead={<IconTile name="pause" />} title={t('health.disconnect')} onPress={disconnect} />
        )}
      </RowGroup>
    </>
  );
}
