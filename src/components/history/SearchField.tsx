import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { useLocale } from '@/context/locale';
import { LONGEST_SEARCH } from '@/domain/search';

export function SearchField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <Card style={styles.field}>
      <Icon name="search" tone="muted" />
      <Input
        label={t('history.search')}
        placeholder={t('history.search')}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={LONGEST_SEARCH}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton label={t('history.clearSearch')} icon="close-circle" onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 0, paddingRight: 2 },
  input: { flex: 1, minWidth: 0 },
});
