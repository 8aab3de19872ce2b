import type { ReactElement } from 'react';

import type { Size } from '@/theme/type';

import { Text } from './Text';

/** On Android, nested text with a line height of its own would crop the number to it. */
const INHERITED_LINE = { lineHeight: undefined };

/** The app's signature: a big bold number with a small grey unit on its baseline. */
export function Amount({ value, unit, size }: { value: string; unit?: string; size: Size }): ReactElement {
  return (
    <Text size={size} weight="bold">
      {value}
      {unit ? (
        <Text
          size={size === 'title' ? 'caption' : 'small'}
          weight="medium"
          tone="muted"
          style={INHERITED_LINE}
        >{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}
