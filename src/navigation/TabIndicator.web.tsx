import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStillness } from '@/hooks/useStillness';

const SPRING = { transition: 'transform 300ms cubic-bezier(0.3, 1.15, 0.5, 1)' } as ViewStyle;

/** Springs in CSS, because a browser's Animated brings every kind of list with it. */
export function TabIndicator({ index, style }: { index: number; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[style, !useStillness() && SPRING, { transform: [{ translateX: `${100 * index}%` }] }]} />
  );
}
