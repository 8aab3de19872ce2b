import type { ReactElement } from 'react';

import { useLocale } from '@/context/locale';

import { PillButton } from './Button';
import { Row, RowGroup } from './Row';

/** For a failure that leaves the rest of the screen as it is. */
export function RetryRow({ title, onRetry }: { title: string; onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <RowGroup>
      <Row title={title} tone="muted">
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </Row>
    </RowGroup>
  );
}
