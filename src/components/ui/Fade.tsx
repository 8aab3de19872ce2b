import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface Props {
  color: string;
  stops: readonly (readonly [offset: number, opacity: number])[];
  downward?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Lets what lies under it melt into a colour. */
export function Fade({ color, stops, downward, style }: Props): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={downward ? 0 : 1} y2={downward ? 1 : 0}>
            {stops.map(([offset, opacity]) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', pointerEvents: 'none' },
});
