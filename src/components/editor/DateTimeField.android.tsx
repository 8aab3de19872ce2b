import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { dayOf } from '@/domain/days';

import type { TextField } from './fields';

export function DateTimeField({ field }: { field: TextField }): ReactElement {
  const { t, format, clock24 } = useLocale();
  const titles = { date: format.pastDate(dayOf(field.text)), time: format.time(field.text) };

  function pick(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(field.text),
      is24Hour: clock24,
      maximumDate: new Date(),
      onValueChange: (_, date) => field.onChange(date.toISOString()),
    });
  }

  return (
    <Spread>
      {(['date', 'time'] as const).map((mode) => (
        <PillButton
          key={mode}
          label={`${t(`editor.${mode}`)}, ${titles[mode]}`}
          title={titles[mode]}
          onPress={() => pick(mode)}
        />
      ))}
    </Spread>
  );
}
