import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';

export function PrivacyScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Page header={<PageHeader title={t('privacy.title')} />}>
      <Notice icon="lock-closed" tint="green" {...t('privacy.note.promise')} />
      <RowGroup>
        <Row strong lead={<IconDisc icon="heart" tint="coral" />} {...t('privacy.note.health')} />
        <Row strong lead={<IconDisc icon="document-text" tint="blue" />} {...t('privacy.note.files')} />
        <Row strong lead={<IconDisc icon="phone-portrait" tint="orange" />} {...t('privacy.note.backup')} />
        <Row strong lead={<IconDisc icon="trash" tint="violet" />} {...t('privacy.note.erase')} />
      </RowGroup>
    </Page>
  );
}
