import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import logo from '@/theme/logo.json';
import { TINTS } from '@/theme/palette';

import { Text } from './Text';

export function Logo({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
      <Path
        d={logo.hull}
        fill="none"
        stroke={palette.ink}
        strokeWidth={logo.strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...logo.sun} fill={TINTS.coral} />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.wordmark}>
      <Logo size={30} />
      <Text heading={1} size="title" weight="bold" maxScale={1.2}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
