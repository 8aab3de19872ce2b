import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { usePalette } from '@/context/theme';
import { common } from '@/locales/common';
import { RADIUS } from '@/theme/layout';

interface Props {
  height: DimensionValue;
  width?: DimensionValue;
  /** Stands for a whole card, not for something inside one. */
  card?: boolean;
}

export function Skeleton({ height, width, card }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="progressbar"
      aria-label={common.loading}
      style={{
        height,
        width,
        borderRadius: card ? RADIUS.card : RADIUS.tile,
        backgroundColor: card ? palette.card : palette.fill,
      }}
    />
  );
}
