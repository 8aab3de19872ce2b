import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStillness } from '@/hooks/useStillness';

import { acceptTap } from '@/services/taps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  /** Made to be tapped again and again. Any other control takes a double tap as one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({ label, onPress, repeats, style, ...rest }: TouchableProps): ReactElement {
  const still = useStillness();

  // A key or a screen reader presses from no spot.
  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (!x || !y || acceptTap({ x, y }, repeats)) onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [style, pressed && (still ? styles.dimmed : styles.shrunk)]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.7 },
});
