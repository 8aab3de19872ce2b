import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { createSignal } from '@/services/signal';
import { CARD_GAP, GUTTER } from '@/theme/layout';

import { ScrollContent } from './InSight';
import { Text } from './Text';

const groundTaps = createSignal(null);

/** Hears of each tap on a tab's page that no control took. */
export function useGroundTap(listener: () => void): void {
  useEffect(() => groundTaps.subscribe(listener), [listener]);
}

/** A tab's ground, clear of the status bar. */
export function TabFrame({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.frame, { paddingTop: top }]}>
      {children}
    </View>
  );
}

export function TabTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.title}>
      <Text heading={1} size="heading" weight="bold" style={styles.frame}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function TabPage({ children }: PropsWithChildren): ReactElement {
  const { clearance } = useTabBarSpace();
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return (
    <TabFrame>
      <ScrollView ref={scroll} showsVerticalScrollIndicator={false}>
        <ScrollContent
          scroll={scroll}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => groundTaps.set(null)}
          style={[styles.content, { paddingBottom: clearance }]}
        >
          {children}
        </ScrollContent>
      </ScrollView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 52, paddingTop: 8 },
  content: { paddingHorizontal: GUTTER, gap: CARD_GAP },
});
