import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BigInput } from '@/components/ui/BigInput';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { InSight } from '@/components/ui/InSight';
import { Ruler } from '@/components/ui/ruler/Ruler';
import { Text } from '@/components/ui/Text';

import type { AmountField } from './fields';

interface Props {
  field: AmountField;
  /** Where the ruler rests while there is no value, in stored units. */
  resting: number;
  autoFocus?: boolean;
  onSubmit: () => void;
}

/** A big typed value over a ruler that runs from edge to edge. */
export function RulerCard({
  field,
  resting,
  autoFocus,
  onSubmit,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { measure, texts, value } = field;
  const { name, labels, symbols } = measure;
  return (
    <InSight cue={field.cue}>
      <Card hero style={styles.card}>
        <Text size="small" tone="muted" centered>
          {name}
        </Text>
        <View style={styles.fields}>
          {symbols.map((symbol, part) => (
            <BigInput
              key={symbol}
              label={labels[part] ?? name}
              unit={symbol}
              value={texts[part] ?? ''}
              autoFocus={autoFocus && part === 0}
              onChangeText={(text) =>
                field.onChange(symbols.map((_, other) => (other === part ? text : (texts[other] ?? ''))))
              }
              onBlur={field.onLeave}
              onSubmitEditing={part === symbols.length - 1 ? () => onSubmit() : undefined}
            />
          ))}
        </View>
        <InlineError message={field.error} centered />
        <View style={styles.ruler}>
          <Ruler
            key={measure.unit}
            measure={measure}
            value={value ?? resting}
            idle={value === null}
            onChange={field.onChange}
          />
        </View>
        {children}
      </Card>
    </InSight>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12 },
  fields: { flexDirection: 'row', justifyContent: 'center', gap: 8, marginHorizontal: -14 },
  ruler: { marginHorizontal: -20, marginVertical: 4 },
});
