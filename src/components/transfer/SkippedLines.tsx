import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { SkippedLine } from '@/domain/transfer/preview';
import { useEntryMessages } from '@/hooks/useEntryMessages';

const AT_A_TIME = 50;

export function SkippedLines({ skipped }: { skipped: SkippedLine[] }): ReactElement {
  const { t } = useLocale();
  const messagesOf = useEntryMessages();
  const [count, setCount] = useState(AT_A_TIME);
  const explain = ({ reason }: SkippedLine): string =>
    reason === 'split' ? t('transfer.split') : Object.values(messagesOf(reason)).filter(Boolean).join(' ');

  return (
    <>
      <SectionLabel title={t('transfer.skipped', { count: skipped.length })} />
      <RowGroup>
        {skipped.slice(0, count).map((row) => (
          <Row key={row.line} title={t('transfer.line', { number: row.line })} detail={explain(row)} />
        ))}
      </RowGroup>
      {skipped.length > count && (
        <Button kind="secondary" label={t('transfer.showMore')} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </>
  );
}
