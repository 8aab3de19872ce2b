import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({ label, onPress, style, ...rest }: TouchableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && (still ? styles.dimmed : styles.shrunk)]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.7 },
});
