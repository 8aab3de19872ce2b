import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { CARD_GAP, GUTTER } from '@/theme/layout';

import { Text } from './Text';

/** A tab's ground, clear of the status bar. */
export function TabFrame({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.frame, { paddingTop: top }]}>
      {children}
    </View>
  );
}

export function TabTitle({ title }: { title: string }): ReactElement {
  return (
    <Text heading={1} size="heading" weight="bold" style={styles.title}>
      {title}
    </Text>
  );
}

export function TabPage({ children }: PropsWithChildren): ReactElement {
  const { clearance } = useTabBarSpace();
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return (
    <TabFrame>
      <ScrollView
        ref={scroll}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
      >
        {children}
      </ScrollView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  title: { paddingTop: 12 },
  content: { paddingHorizontal: GUTTER, gap: CARD_GAP },
});
