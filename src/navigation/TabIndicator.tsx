import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useStillness } from '@/hooks/useStillness';

/** Springs on React Native's own driver, so that Today starts without Reanimated's styles. */
export function TabIndicator({ index, style }: { index: number; style: StyleProp<ViewStyle> }): ReactElement {
  const still = useStillness();
  const [position] = useState(() => new Animated.Value(index));
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (still) position.setValue(index);
    else
      Animated.spring(position, {
        toValue: index,
        stiffness: 400,
        damping: 32,
        useNativeDriver: true,
      }).start();
  }, [index, position, still]);
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[style, { transform: [{ translateX: Animated.multiply(position, width) }] }]}
    />
  );
}
