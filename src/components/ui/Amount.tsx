import { Fragment, type ReactElement } from 'react';

import type { Part } from '@/locales/quantity';
import type { Size } from '@/theme/type';

import { Text } from './Text';

/** On Android, nested text with a line height of its own would crop the number to it. */
const INHERITED_LINE = { lineHeight: undefined };

interface Props {
  parts: readonly Part[];
  /** Follows the unit. */
  note?: string;
  size: Size;
}

/** The app's signature: a big bold number with a small grey unit on its baseline. */
export function Amount({ parts, note, size }: Props): ReactElement {
  return (
    <Text size={size} weight="bold">
      {parts.map(({ value, symbol }, index) => {
        const small = index < parts.length - 1 ? `${symbol} ` : [symbol, note].filter(Boolean).join(' · ');
        return (
          <Fragment key={symbol}>
            {value}
            {small ? (
              <Text
                size={size === 'title' ? 'caption' : 'small'}

                tone="muted"
                style={INHERITED_LINE}
              >{` ${small}`}</Text>
            ) : null}
          </Fragment>
        );
      })}
    </Text>
  );
}
