import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { dayOf } from '@/domain/days';

import type { DateTimeProps } from './fields';

export function DateTimeField({ label, mode, field }: DateTimeProps): ReactElement {
  const { t, format, clock24 } = useLocale();
  const titles = { date: format.pastDate(dayOf(field.text)), time: format.time(field.text) };

  function pick(part: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode: part,
      value: new Date(field.text),
      is24Hour: clock24,
      maximumDate: new Date(),
      onValueChange: (_, date) => field.onChange(date.toISOString()),
    });
  }

  return (
    <Spread>
      {(mode === 'datetime' ? (['date', 'time'] as const) : [mode]).map((part) => (
        <PillButton
          key={part}
          label={`${part === mode ? label : t(`editor.${part}`)}, ${titles[part]}`}
          title={titles[part]}
          onPress={() => pick(part)}
        />
      ))}
    </Spread>
  );
}
