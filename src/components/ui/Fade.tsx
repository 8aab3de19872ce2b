import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/context/theme';

/** Lets the ruler's ends melt into the card. */
export function EdgeFade(): ReactElement {
  const { card } = usePalette();
  const id = useId().replace(/\W/g, '');
  return (
    <View style={styles.cover}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={0} stopColor={card} />
            <Stop offset={0.16} stopColor={card} stopOpacity={0} />
            <Stop offset={0.84} stopColor={card} stopOpacity={0} />
            <Stop offset={1} stopColor={card} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
