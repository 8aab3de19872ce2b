import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { TINTS } from '@/theme/palette';

import type { TextField } from './fields';

/** The iOS field; Android and the browser have twins. */
export function DateTimeField({ field }: { field: TextField }): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <DateTimePicker
      accessibilityLabel={t('editor.dateTime')}
      mode="datetime"
      display="compact"
      themeVariant={palette.scheme}
      accentColor={TINTS.indigo}
      value={new Date(field.text)}
      onValueChange={(_, date) => field.onChange(date.toISOString())}
    />
  );
}
