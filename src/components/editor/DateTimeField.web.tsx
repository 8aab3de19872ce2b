import { lightFormat } from 'date-fns/lightFormat';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { toIsoDate } from '@/domain/days';
import { TOUCH_TARGET } from '@/theme/layout';
import { FONTS } from '@/theme/type';

import type { TextField } from './fields';

const toLocal = (date: Date): string => lightFormat(date, "yyyy-MM-dd'T'HH:mm");

/** Once touched it shows its own text, so that a half-typed date is left alone. */
export function DateTimeField({ field }: { field: TextField }): ReactElement {
  const palette = usePalette();
  const { t, today } = useLocale();
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="datetime-local"
      aria-label={t('editor.dateTime')}
      value={typed ?? toLocal(new Date(field.text))}
      max={`${toIsoDate(today)}T23:59`}
      onChange={({ target }) => {
        setTyped(target.value);
        field.onChange(new Date(target.value).toJSON() ?? '');
      }}
      onBlur={field.onLeave}
      style={{ ...INPUT, color: palette.ink, backgroundColor: palette.fill }}
    />
  );
}

const INPUT: CSSProperties = {
  boxSizing: 'border-box',
  width: '14.2em',
  height: TOUCH_TARGET,
  maxWidth: '100%',
  padding: '0 6px 0 9px',
  border: 'solid transparent',
  borderWidth: '5px 0',
  borderRadius: '17px / 22px',
  backgroundClip: 'padding-box',
  fontFamily: FONTS.semibold,
  fontSize: 'min(0.75rem, 18px)',
  letterSpacing: -0.4,
};
