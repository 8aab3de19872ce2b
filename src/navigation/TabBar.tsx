import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Fade } from '@/components/ui/Fade';
import { Icon } from '@/components/ui/Icon';
import { choiceKeys } from '@/components/ui/keys';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { useOpen } from '@/hooks/useOpen';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { haptics } from '@/services/haptics';
import { GUTTER, RADIUS, TAB_BAR_HEIGHT } from '@/theme/layout';
import { SHADOWS } from '@/theme/palette';

import { TabIndicator } from './TabIndicator';

const TABS = [
  { name: 'Today', icon: 'home' },
  { name: 'Progress', icon: 'stats-chart' },
  { name: 'History', icon: 'time' },
  { name: 'Settings', icon: 'settings' },
] as const;

const FADE = [
  [0, 0],
  [0.45, 0.88],
  [0.8, 1],
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const open = useOpen();
  const { below } = useTabBarSpace();
  const current = state.index;
  const narrow = useWindowDimensions().width < 375;

  function choose(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    haptics.tick();
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View role="navigation" style={[styles.bar, { bottom: below }]}>
      <Fade downward color={palette.page} stops={FADE} style={[styles.fade, { bottom: -below }]} />
      <View style={[styles.pill, { backgroundColor: palette.card, borderColor: palette.hairline }]}>
        <View role="tablist" style={styles.tabs}>
          <TabIndicator index={current} style={[styles.indicator, { backgroundColor: palette.fill }]} />
          {TABS.map(({ name, icon }, index) => {
            const selected = index === current;
            const tone = selected ? 'ink' : 'muted';
            return (
              <Touchable
                key={name}
                role="tab"
                label={t(`common.tabs.${name}`)}
                aria-selected={selected}
                onPress={() => choose(index)}
                {...choiceKeys(() => choose(index))}
                style={styles.tab}
              >
                <Icon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
                <Text
                  size="caption"
                  weight={selected ? 'semibold' : 'regular'}
                  tone={tone}
                  maxScale={1}
                  style={[styles.label, narrow && styles.narrow]}
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
      <Touchable
        label={t('common.add')}
        onPress={open.newEntry}
        style={[styles.add, { backgroundColor: palette.ink }]}
      >
        <Icon name="add" size={30} tone="onInk" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: 8,
  },
  fade: { top: -GUTTER, left: -GUTTER, right: -GUTTER },
  pill: { flex: 1, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill, boxShadow: SHADOWS.floating },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    width: `${100 / TABS.length}%`,
    height: '100%',
    borderRadius: RADIUS.pill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { letterSpacing: -0.3 },
  narrow: { fontSize: 10 },
  add: {
    width: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
});
