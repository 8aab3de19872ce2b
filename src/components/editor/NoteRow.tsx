import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MAX_NOTE_LENGTH, noteLength } from '@/domain/validation';
import type { FormField } from '@/hooks/useEntryForm';
import { editor } from '@/locales/editor';

const COUNT_FROM = MAX_NOTE_LENGTH - 100;

/** A note that is too long is refused in words; a length limit would cut pasted text without any. */
export function NoteRow({ field }: { field: FormField }): ReactElement {
  const length = noteLength(field.text);
  return (
    <View>
      <Row lead={<IconDisc icon="create" tint="orange" />} title={editor.note}>
        <View style={styles.box}>
          {/* Unseen text gives the field its height on every platform. */}
          <Text aria-hidden style={[styles.text, styles.sizer]}>{`${field.text} `}</Text>
          <Input
            label={editor.note}
            placeholder={editor.optional}
            multiline
            scrollEnabled={false}
            value={field.text}
            onChangeText={field.onChange}

            onBlur={field.onLeave}
            style={[styles.text, styles.input]}
          />
        </View>
      </Row>
      {length >= COUNT_FROM && (
        <Text
          size="caption"
          tone={length > MAX_NOTE_LENGTH ? 'danger' : 'muted'}
          tabular
          style={styles.count}
        >
          {`${length} / ${MAX_NOTE_LENGTH}`}
        </Text>
      )}
      <InlineError message={field.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  text: { paddingTop: 11, paddingBottom: 11, textAlign: 'right' },
  sizer: { opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  count: { textAlign: 'right', paddingBottom: 8 },
});
