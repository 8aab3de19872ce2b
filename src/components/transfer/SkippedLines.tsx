import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { ListedLine } from '@/domain/transfer/reading/rows';
import { useEntryMessages } from '@/hooks/useEntryMessages';

const AT_A_TIME = 50;

export function SkippedLines({ skipped }: { skipped: ListedLine[] }): ReactElement {
  const { t } = useLocale();
  const messagesOf = useEntryMessages();
  const [count, setCount] = useState(AT_A_TIME);
  const explain = ({ reason, partly }: ListedLine): string =>
    typeof reason === 'string'
      ? t(`transfer.reasons.${reason}`)
      : [...Object.values(messagesOf(reason)), partly && t('transfer.reasons.partly')]
          .filter(Boolean)
          .join(' ');

  return (
    <>
      <SectionLabel title={t('transfer.leftOut')} />
      <RowGroup>
        {skipped.slice(0, count).map((row, index) => (
          <Row
            key={index}
            title={[t('transfer.line', { number: row.line }), row.cell.slice(0, 60)]
              .filter(Boolean)
              .join(' · ')}
            detail={explain(row)}
          />
        ))}
      </RowGroup>
      {skipped.length > count && (
        <Button kind="secondary" label={t('transfer.showMore')} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </>
  );
}
