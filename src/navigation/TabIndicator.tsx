import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

import { usePalette } from '@/context/theme';
import { useStillness } from '@/hooks/useStillness';
import { RADIUS } from '@/theme/layout';

/** On React Native's own driver, so that Today starts without Reanimated's styles. */
export function TabIndicator({ index, of }: { index: number; of: number }): ReactElement {
  const palette = usePalette();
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
        useNativeDriver: Platform.OS !== 'web',
      }).start();
  }, [index, position, still]);
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.indicator,
        {
          width: `${100 / of}%`,
          backgroundColor: palette.fill,
          transform: [{ translateX: Animated.multiply(position, width) }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
});
