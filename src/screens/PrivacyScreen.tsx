import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { privacy } from '@/locales/notices';

export function PrivacyScreen(): ReactElement {
  return (
    <Page header={<PageHeader title={privacy.title} />}>
      <Notice icon="lock-closed" tint="green" {...privacy.note.promise} />
      <RowGroup>
        <Row strong lead={<IconDisc icon="heart" tint="coral" />} {...privacy.note.health} />
        <Row strong lead={<IconDisc icon="document-text" tint="blue" />} {...privacy.note.files} />
        <Row strong lead={<IconDisc icon="phone-portrait" tint="orange" />} {...privacy.note.backup} />
        <Row strong lead={<IconDisc icon="trash" tint="violet" />} {...privacy.note.erase} />
      </RowGroup>
    </Page>
  );
}
