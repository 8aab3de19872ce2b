import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStacked } from '@/hooks/useFontScale';

import { Spread } from './Row';
import { Text } from './Text';

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <Text heading={2} size="caption" weight="semibold" tone="muted" style={styles.label}>
      {title}
    </Text>
  );
}

export function SectionTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Spread style={styles.title}>
      <Text heading={2} size="title" weight="bold" style={styles.shrink}>
        {title}
      </Text>
      {children}
    </Spread>
  );
}

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text size="caption" tone="muted" style={styles.footnote}>
      {text}
    </Text>
  );
}

/** Cards of one width and height side by side, or stacked when text is large. */
export function CardRow({ children }: PropsWithChildren): ReactElement {
  const stacked = useStacked();
  return (
    <View style={[styles.cards, !stacked && styles.across]}>
      {Children.map(children, (card) => (
        <View style={!stacked && styles.share}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.5, paddingHorizontal: 4, paddingTop: 8 },
  title: { paddingTop: 8 },
  shrink: { flexShrink: 1 },
  footnote: { paddingHorizontal: 4 },
  cards: { gap: 8 },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
});
