import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { insertion } from '@/domain/typing';
import { TOUCH_TARGET } from '@/theme/layout';

import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends InputProps {
  value: string;
  unit: string;
  onChangeText: (text: string) => void;
}

/** A big number that can be typed in. Typing replaces a value that was put there for it, as by the ruler. */
export function BigInput({ unit, value, onChangeText, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const typed = useRef(value);
  const given = useRef('');
  useLayoutEffect(() => {
    if (value !== typed.current) typed.current = given.current = value;
  }, [value]);

  // On a busy phone the next keys can arrive before the field has taken the replacement, so it is not forgotten yet.
  function type(text: string): void {
    const fresh = insertion(given.current, text);
    if (fresh === null) given.current = '';
    typed.current = fresh ?? text;
    onChangeText(typed.current);
  }

  return (
    <View style={styles.big}>
      <View style={[styles.box, value === '' && styles.empty]}>
        {/* Unseen text gives the field its width, so that the unit stays beside it. */}
        <Text aria-hidden size="hero" weight="bold" tabular numberOfLines={1} style={styles.sizer}>
          {value || '0'}
        </Text>
        {value === '' && (
          <View testID="no-value" style={styles.dashes}>
            <View style={[styles.dash, { backgroundColor: palette.faint }]} />
            <View style={[styles.dash, { backgroundColor: palette.faint }]} />
          </View>
        )}
        <Input
          size="hero"
          weight="bold"
          inputMode="decimal"
          value={value}
          onChangeText={type}
          onSelectionChange={({ nativeEvent: { selection } }) => {
            if (selection.end > selection.start) given.current = '';
          }}
          style={styles.over}
          {...rest}
        />
      </View>
      <Text aria-hidden size="title" tone="muted" maxScale={1.2}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  big: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', flexShrink: 1 },
  box: { flexShrink: 1, minWidth: TOUCH_TARGET },
  empty: { minWidth: 72 },
  sizer: { opacity: 0, paddingHorizontal: 4 },
  dashes: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  dash: { width: 26, height: 7, borderRadius: 2 },
  over: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
