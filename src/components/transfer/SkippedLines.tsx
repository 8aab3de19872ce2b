import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { SkippedLine } from '@/domain/transfer/preview';
import { useEntryMessages } from '@/hooks/useEntryMessages';
import { transfer } from '@/locales/transfer';

const AT_A_TIME = 50;

export function SkippedLines({ skipped }: { skipped: SkippedLine[] }): ReactElement {
  const { format } = useLocale();
  const messagesOf = useEntryMessages();
  const [count, setCount] = useState(AT_A_TIME);
  const explain = ({ reason }: SkippedLine): string =>
    reason === 'split' ? transfer.split : Object.values(messagesOf(reason)).filter(Boolean).join(' ');

  return (
    <>
      <SectionLabel title={transfer.skipped(format.number(skipped.length))} />
      <RowGroup>
        {skipped.slice(0, count).map((row) => (
          <Row key={row.line} title={transfer.line(row.line)} detail={explain(row)} />
        ))}
      </RowGroup>
      {skipped.length > count && (
        <Button kind="secondary" label={transfer.showMore} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </>
  );
}
