import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { usePalette } from '@/context/theme';
import { TINTS } from '@/theme/palette';

import type { DateTimeProps } from './fields';

/** The iOS field; Android and the browser have twins. */
export function DateTimeField({ label, mode, field }: DateTimeProps): ReactElement {
  const palette = usePalette();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      themeVariant={palette.scheme}
      accentColor={TINTS.indigo}
      value={new Date(field.text)}
      onValueChange={(_, date) => field.onChange(date.toISOString())}
    />
  );
}
