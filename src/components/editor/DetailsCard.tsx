import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, MetricDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Input } from '@/components/ui/Input';
import { InSight } from '@/components/ui/InSight';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { unitOf } from '@/domain/metrics';
import type { EntryCursor } from '@/domain/model';
import { readingOf } from '@/domain/readings';
import { useEntryBefore } from '@/hooks/data/entries';
import { useFontScale } from '@/hooks/useFontScale';
import { editor } from '@/locales/editor';
import { METRIC_NAMES, UNIT_SYMBOLS } from '@/locales/metrics';

import { DateTimeField } from './DateTimeField';
import { NoteRow } from './NoteRow';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
  place: EntryCursor;
  onSubmit: () => void;
}

export function DetailsCard({ form, place, onSubmit }: Props): ReactElement {
  const { format } = useLocale();
  const unit = unitOf('waist', useProfile().unitSystem);
  const symbol = UNIT_SYMBOLS[unit];
  const waist = form.field('waistCm');
  const takenAt = form.field('takenAt');
  const last = readingOf(useEntryBefore('waistCm', place), 'waistCm');
  const scale = useFontScale();
  const { label } = METRIC_NAMES.waist;
  return (
    <RowGroup>
      <InSight cue={waist.cue}>
        <Row
          lead={<MetricDisc metric="waist" />}
          title={label}
          caption={
            last ? editor.lastValue(format.quantity(last.value, unit), format.pastDate(last.day)) : undefined
          }
        >
          <View style={[styles.waist, { width: 110 * scale }]}>
            <Input
              label={editor.fieldIn(label, symbol)}
              placeholder={editor.optionalIn(symbol)}
              inputMode="decimal"
              weight={waist.text ? 'semibold' : 'regular'}
              value={waist.text}
              onChangeText={waist.onChange}
              onBlur={waist.onLeave}
              onSubmitEditing={onSubmit}
              style={styles.input}
            />
            {waist.text !== '' && (
              <Text aria-hidden tone="muted">
                {symbol}
              </Text>
            )}
          </View>
        </Row>
        <InlineError message={waist.error} />
      </InSight>
      <InSight cue={takenAt.cue}>
        <Row lead={<IconDisc icon="calendar" tint="blue" />} title={editor.dateTime}>
          <DateTimeField field={takenAt} />
        </Row>
        <InlineError message={takenAt.error} />
      </InSight>
      <NoteRow field={form.field('note')} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  waist: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: { flex: 1, minWidth: 0, textAlign: 'right' },
});
