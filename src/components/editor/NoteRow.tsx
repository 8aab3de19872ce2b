import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Input } from '@/components/ui/Input';
import { InSight } from '@/components/ui/InSight';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { MAX_NOTE_LENGTH, noteLength } from '@/domain/validation';
import { useFontScale } from '@/hooks/useFontScale';

import type { TextField } from './fields';

const FITS_BESIDE_TITLE = 18;
const COUNT_FROM = MAX_NOTE_LENGTH - 100;

/** A note that is too long is refused in words; a length limit would cut pasted text without any. */
export function NoteRow({ field }: { field: TextField }): ReactElement {
  const { t } = useLocale();
  const length = noteLength(field.text);
  const long = length * useFontScale() > FITS_BESIDE_TITLE || field.text.includes('\n');
  return (
    <InSight cue={field.cue}>
      <Row lead={<IconDisc icon="create" tint="orange" />} title={t('editor.note')}>
        <View style={long ? styles.below : styles.beside}>
          {/* Unseen text gives the field its height on every platform. */}
          <Text aria-hidden style={[styles.text, styles.sizer]}>{`${field.text} `}</Text>
          <Input
            label={t('editor.note')}
            placeholder={t('editor.optional')}
            multiline
            scrollEnabled={false}
            value={field.text}
            onChangeText={field.onChange}
            onBlur={field.onLeave}
            style={[styles.text, styles.input, !long && styles.atEnd]}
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
    </InSight>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1 },
  below: { width: '100%', marginTop: -11 },
  atEnd: { textAlign: 'right' },
  text: { paddingTop: 11, paddingBottom: 11 },
  sizer: { opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  count: { textAlign: 'right', paddingBottom: 8 },
});
