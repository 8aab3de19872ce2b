import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { disclaimer } from '@/locales/notices';

export function DisclaimerScreen(): ReactElement {
  return (
    <Page header={<PageHeader title={disclaimer.title} />}>
      <Notice icon="information-circle" tint="blue" title={disclaimer.heading} detail={disclaimer.text} />
      <RowGroup>
        <Row strong lead={<IconDisc icon="speedometer" tint="green" />} {...disclaimer.categories} />
        <Row strong lead={<IconDisc icon="trending-down" tint="indigo" />} {...disclaimer.trends} />
      </RowGroup>
    </Page>
  );
}
