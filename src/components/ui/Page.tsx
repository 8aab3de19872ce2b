import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { toast } from '@/services/toast';
import { CARD_GAP, GUTTER, TOUCH_TARGET } from '@/theme/layout';

import { RoundButton } from './Button';
import { ScrollContent } from './InSight';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Offers } from './Offers';
import { Text } from './Text';

/** Under the focused field. */
const ROOM_FOR_AN_ERROR = 44;

interface Props {
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A list that scrolls by itself, in place of the children. */
  list?: ReactNode;
}

/** A screen outside the tabs. */
export function Page({ header, footer, list, children }: PropsWithChildren<Props>): ReactElement {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const [footHeight, setFootHeight] = useState(0);
  return (
    <View role="main" style={[styles.grow, { paddingTop: top, paddingBottom: bottom }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {list || (
        <KeyboardAwareScrollView
          ref={scroll}
          bottomOffset={footHeight + ROOM_FOR_AN_ERROR}
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.stretch}
        >
          <ScrollContent scroll={scroll} style={[styles.stretch, styles.content]}>
            {children}
          </ScrollContent>
        </KeyboardAwareScrollView>
      )}
      {/* The keyboard covers the home bar, so the room kept for that is given back. */}
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
        style={{ backgroundColor: palette.page }}
      >
        <Offers />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardStickyView>
    </View>
  );
}

/** `modal` closes with a cross; a pushed screen goes back with an arrow. */
export function PageHeader({
  title,
  modal,
  children,
}: PropsWithChildren<{ title: string; modal?: boolean }>): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  // A toast left over from the screen before would cover the buttons.
  useEffect(() => toast.hide(), []);
  return (
    <>
      <RoundButton
        label={modal ? t('common.cancel') : t('common.back')}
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
