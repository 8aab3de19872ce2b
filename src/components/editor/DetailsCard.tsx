import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, MetricDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Input } from '@/components/ui/Input';
import { InSight } from '@/components/ui/InSight';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import type { EntryCursor } from '@/domain/model';
import { readingOf } from '@/domain/readings';
import { useEntryBefore } from '@/hooks/data/entries';
import { useFontScale } from '@/hooks/useFontScale';

import { DateTimeField } from './DateTimeField';
import { NoteRow } from './NoteRow';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
  place: EntryCursor;
  onSubmit: () => void;
}

export function DetailsCard({ form, place, onSubmit }: Props): ReactElement {
  const { t, format } = useLocale();
  const { waistCm: waist, takenAt, note } = form;
  const {
    measure,
    texts: [text = ''],
  } = waist;
  const symbol = measure.symbols.join();
  const last = readingOf(useEntryBefore('waistCm', place), 'waistCm');
  const scale = useFontScale();
  return (
    <RowGroup>
      <InSight cue={waist.cue}>
        <Row
          lead={<MetricDisc metric="waist" />}
          title={measure.name}
          caption={
            last
              ? t('editor.lastValue', { value: measure.text(last.value), date: format.pastDate(last.day) })
              : undefined
          }
        >
          <View style={[styles.waist, { width: 110 * scale }]}>
            <Input
              label={measure.labels.join()}
              placeholder={t('editor.optionalIn', { unit: symbol })}
              inputMode="decimal"
              weight={text ? 'semibold' : 'regular'}
              value={text}
              onChangeText={(typed) => waist.onChange([typed])}
              onBlur={waist.onLeave}
              onSubmitEditing={onSubmit}
              style={styles.input}
            />
            {text !== '' && (
              <Text aria-hidden tone="muted">
                {symbol}
              </Text>
            )}
          </View>
        </Row>
        <InlineError message={waist.error} />
      </InSight>
      <InSight cue={takenAt.cue}>
        <Row lead={<IconDisc icon="calendar" tint="blue" />} title={t('editor.dateTime')}>
          <DateTimeField label={t('editor.dateTime')} mode="datetime" field={takenAt} />
        </Row>
        <InlineError message={takenAt.error} />
      </InSight>
      <NoteRow field={note} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  waist: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: { flex: 1, minWidth: 0, textAlign: 'right' },
});
