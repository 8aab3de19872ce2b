import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EntryEditor } from '@/components/editor/EntryEditor';
import { Notice, ReadFailure } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocale } from '@/context/locale';
import type { Instant } from '@/domain/model';
import { useEntry } from '@/hooks/data/entries';

/** The id of a stored entry, or else the time of a new one. */
export type EditorParams = { id?: string; takenAt?: Instant };

function StoredEntry({ id }: { id: string }): ReactElement {
  const { t } = useLocale();
  const { data: entry, isError, isPending, refetch } = useEntry(id);
  if (entry) return <EntryEditor entry={entry} />;
  return (
    <Page header={<PageHeader modal title={t('editor.editTitle')} />}>
      {isPending && <Skeleton card height={260} />}
      {isError && <ReadFailure onRetry={refetch} />}
      {entry === null && <Notice icon="trash" tint="violet" {...t('editor.gone')} />}
    </Page>
  );
}

export function EditorScreen({ route: { params } }: StaticScreenProps<EditorParams>): ReactElement {
  return params.id ? (
    <StoredEntry key={params.id} id={params.id} />
  ) : (
    <EntryEditor takenAt={params.takenAt} />
  );
}
