import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { findInNote } from '@/domain/search';

/** So many characters lead up to what was found, which a long note would otherwise push out of sight. */
const LEAD = 20;

/** A note's first line or, in a search, the part that was found. */
export function NoteLine({ note, search }: { note: string; search?: string }): ReactElement {
  const [before = '', found, after] =
    (search && findInNote(note.replaceAll('\n', ' '), search)) || note.split('\n', 1);
  const lead = Array.from(before);
  return (
    <Text size="small" tone="muted" numberOfLines={1}>
      {found && lead.length > LEAD ? `…${lead.slice(-LEAD).join('')}` : before}
      {found ? (
        <Text size="small" weight="semibold">
          {found}
        </Text>
      ) : null}
      {after}
    </Text>
  );
}
