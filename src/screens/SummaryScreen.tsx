import { useState, type ReactElement } from 'react';

import type { SummarySheet } from '@/components/summary/sheet';
import { sheetHtml } from '@/components/summary/sheetHtml';
import { SheetPreview } from '@/components/summary/SheetPreview';
import { useSheet } from '@/components/summary/useSheet';
import { useSheetNotes } from '@/components/summary/useSheetNotes';
import { Button } from '@/components/ui/Button';
import { ReadFailure } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/locale';
import { useSummarySource } from '@/hooks/data/summary';
import { useAction } from '@/hooks/useAction';
import { printPage } from '@/services/print';

const SUMMARY_PERIODS = ['3M', '1Y', 'All'] as const;

export function SummaryScreen(): ReactElement {
  const { t, language } = useLocale();
  const [period, setPeriod] = useState<(typeof SUMMARY_PERIODS)[number]>('3M');
  const [withNotes, setWithNotes] = useState(false);
  const source = useSummarySource(period);
  // The longest is read while the first is being looked at.
  useSummarySource(source.data && 'All');
  const sheet = useSheet(source.data);
  const notes = useSheetNotes(withNotes ? source.data?.range : undefined);
  const print = useAction(
    async (page: SummarySheet) => printPage(sheetHtml(page, await notes.readAll(), language)),
    t('summary.failed'),
  );

  function preview(): ReactElement {
    if (source.isError) return <ReadFailure onRetry={() => void source.refetch()} />;
    if (sheet) return <SheetPreview sheet={sheet} notes={notes.firstFew} />;
    return source.data ? (
      <RowGroup>
        <Row title={t('summary.empty')} tone="muted" />
      </RowGroup>
    ) : (
      <Skeleton card height={400} />
    );
  }

  return (
    <Page
      header={<PageHeader title={t('summary.title')} />}
      footer={sheet && <Button label={t('summary.print')} onPress={() => print.run(sheet)} />}
    >
      <Segmented
        label={t('progress.period')}
        options={SUMMARY_PERIODS}
        value={period}
        onChange={setPeriod}
        titleOf={(option) => t(`summary.periods.${option}`)}
      />
      <RowGroup>
        <SwitchRow
          title={t('summary.withNotes')}
          caption={t('summary.withNotesDetail')}
          value={withNotes}
          onChange={setWithNotes}
        />
      </RowGroup>
      {preview()}
    </Page>
  );
}
