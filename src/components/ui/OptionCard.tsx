import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { RADIUS } from '@/theme/layout';

import { Icon } from './Icon';
import { Radio } from './Radio';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  checked: boolean;
  /** On a card, not on the page. */
  inset?: boolean;
  onPress: () => void;
}

export function OptionCard({ title, detail, checked, inset, onPress }: Props): ReactElement {
  const palette = usePalette();
  const ground = inset ? palette.fill : palette.card;
  return (
    <Radio
      label={[title, detail].filter(Boolean).join(', ')}
      checked={checked}
      onPress={onPress}
      style={[styles.option, { backgroundColor: ground, borderColor: checked ? palette.ink : ground }]}
    >
      <View style={styles.words}>
        <Text weight="semibold">{title}</Text>
        {detail ? (
          <Text size="caption" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={checked ? 'ink' : 'muted'}
      />
    </Radio>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 13,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  words: { flex: 1 },
});
