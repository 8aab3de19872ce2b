import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, MetricDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Input } from '@/components/ui/Input';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/context/profile';
import { unitOf } from '@/domain/metrics';
import type { FormField } from '@/hooks/useEntryForm';
import { useFontScale } from '@/hooks/useFontScale';
import { editor } from '@/locales/editor';
import { METRIC_NAMES, UNIT_SYMBOLS } from '@/locales/metrics';

import { DateTimeField } from './DateTimeField';
import { NoteRow } from './NoteRow';

interface Props {
  waist: FormField;
  takenAt: FormField;
  note: FormField;
  onSubmit: () => void;
}

export function DetailsCard({ waist, takenAt, note, onSubmit }: Props): ReactElement {
  const symbol = UNIT_SYMBOLS[unitOf('waist', useProfile().unitSystem)];
  const scale = useFontScale();
  const { label } = METRIC_NAMES.waist;
  return (
    <RowGroup>
      <View>
        <Row lead={<MetricDisc metric="waist" />} title={label}>
          <View style={[styles.waist, { minWidth: 110 * scale }]}>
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
      </View>
      <View>
        <Row lead={<IconDisc icon="calendar" tint="blue" />} title={editor.dateTime}>
          <DateTimeField field={takenAt} />
        </Row>
        <InlineError message={takenAt.error} />
      </View>
      <NoteRow field={note} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  waist: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: { flex: 1, minWidth: 0, textAlign: 'right' },
});
