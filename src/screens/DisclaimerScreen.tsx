import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';

export function DisclaimerScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Page header={<PageHeader title={t('disclaimer.title')} />}>
      <Notice
        icon="information-circle"
        tint="blue"
        title={t('disclaimer.heading')}
        detail={t('disclaimer.text')}
      />
      <RowGroup>
        <Row strong lead={<IconDisc icon="speedometer" tint="green" />} {...t('disclaimer.categories')} />
        <Row strong lead={<IconDisc icon="trending-down" tint="indigo" />} {...t('disclaimer.trends')} />
      </RowGroup>
    </Page>
  );
}
