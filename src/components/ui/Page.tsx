import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFieldInSight } from '@/hooks/useFieldInSight';
import { common } from '@/locales/common';
import { toast } from '@/services/toast';
import { CARD_GAP, GUTTER, TOUCH_TARGET } from '@/theme/layout';

import { RoundButton } from './Button';
import { ScrollContent } from './InSight';
import { Offers } from './Offers';
import { Text } from './Text';

interface Props {
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** A screen outside the tabs. */
export function Page({ header, footer, children }: PropsWithChildren<Props>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { scrollRef, contentRef, onLayout, onContentSizeChange } = useFieldInSight();
  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.grow, { paddingTop: top }]}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      <ScrollView
        ref={scrollRef}
        onLayout={onLayout}
        onContentSizeChange={onContentSizeChange}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.stretch}
      >
        <View ref={contentRef} collapsable={false} style={styles.stretch}>
          <ScrollContent scroll={scrollRef} style={[styles.stretch, styles.content]}>
            {children}
          </ScrollContent>
        </View>
      </ScrollView>
      <View style={{ marginBottom: bottom }}>
        <Offers />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** `modal` closes with a cross; a pushed screen goes back with an arrow. */
export function PageHeader({
  title,
  modal,
  children,
}: PropsWithChildren<{ title: string; modal?: boolean }>): ReactElement {
  const navigation = useNavigation();
  // A toast left over from the screen before would cover the buttons.
  useEffect(() => toast.hide(), []);
  return (
    <>
      <RoundButton
        label={modal ? common.cancel : common.back}
        icon={modal ? 'close' : 'chevron-back'}
        onPress={navigation.goBack}
      />
      <Text heading={1} weight="semibold" centered maxScale={1.4} style={styles.grow}>
        {title}
      </Text>
      <View style={styles.corner}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  corner: { width: TOUCH_TARGET },
  stretch: { flexGrow: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER, gap: CARD_GAP },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 14, gap: 4 },
});
