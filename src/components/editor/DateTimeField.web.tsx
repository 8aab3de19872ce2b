import { lightFormat } from 'date-fns/lightFormat';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { startOf } from '@/domain/days';
import { TOUCH_TARGET } from '@/theme/layout';
import { FONTS } from '@/theme/type';

import type { DateTimeProps } from './fields';

/** `whole` makes the input's text a local date and time. */
const MODES = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", width: '14.2em', whole: String },
  date: { type: 'date', pattern: 'yyyy-MM-dd', width: '9.4em', whole: (text: string) => `${text}T12:00` },
  time: { type: 'time', pattern: 'HH:mm', width: '8.4em', whole: (text: string) => `2001-01-01T${text}` },
};

/** Once touched it shows its own text, so that a half-typed date is left alone. */
export function DateTimeField({ label, mode, field }: DateTimeProps): ReactElement {
  const palette = usePalette();
  const { today } = useLocale();
  const { type, pattern, width, whole } = MODES[mode];
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type={type}
      aria-label={label}
      value={typed ?? lightFormat(field.text, pattern)}
      max={lightFormat(startOf(today + 1).getTime() - 1, pattern)}
      onChange={({ target }) => {
        setTyped(target.value);
        field.onChange(new Date(target.value && whole(target.value)).toJSON() ?? '');
      }}
      onBlur={field.onLeave}
      style={{ ...INPUT, width, color: palette.ink, backgroundColor: palette.fill }}
    />
  );
}

const INPUT: CSSProperties = {
  boxSizing: 'border-box',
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
