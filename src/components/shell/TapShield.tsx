import { useSyncExternalStore, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DOUBLE_TAP_REACH, lastTap } from '@/services/taps';

const KEEP_FOCUS = Platform.OS === 'web' && { onMouseDown: (event: Event): void => event.preventDefault() };

/** Takes the second half of a double tap, so that no field, picker or chart gets it. Its parent is centred in the window. */
export function TapShield(): ReactElement | null {
  const spot = useSyncExternalStore(lastTap.subscribe, lastTap.get);
  const { width } = useWindowDimensions();
  return (
    spot && (
      <View style={styles.screen}>
        <View
          testID="tap-shield"
          collapsable={false}
          onStartShouldSetResponder={() => true}
          {...KEEP_FOCUS}
          style={[
            styles.shield,
            { top: spot.y - DOUBLE_TAP_REACH, marginLeft: spot.x - width / 2 - DOUBLE_TAP_REACH },
          ]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', left: '50%', width: DOUBLE_TAP_REACH * 2, height: DOUBLE_TAP_REACH * 2 },
});
