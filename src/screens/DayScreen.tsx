import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { ReadFailure } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { Day } from '@/domain/days';
import { useHistory } from '@/hooks/data/history';
import { GUTTER } from '@/theme/layout';

/** The entries of a day that has several. */
export function DayScreen({
  route: {
    params: { day },
  },
}: StaticScreenProps<{ day: Day }>): ReactElement {
  const { t, format } = useLocale();
  const history = useHistory({ days: { from: day, to: day } });
  const { items, retry } = history;
  return (
    <Page
      header={<PageHeader title={format.weekdayDate(day)} />}
      list={!!items?.length && !retry && <HistoryList history={history} clearance={GUTTER} />}
    >
      {retry && <ReadFailure onRetry={retry} />}
      {items && <Footnote text={t('months.none')} />}
    </Page>
  );
}
