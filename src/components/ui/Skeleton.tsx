import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { RADIUS } from '@/theme/layout';

interface Props {
  height: DimensionValue;
  width?: DimensionValue;
  /** Stands for a whole card, not for something inside one. */
  card?: boolean;
}

export function Skeleton({ height, width, card }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={{
        height,
        width,
        borderRadius: card ? RADIUS.card : RADIUS.tile,
        backgroundColor: card ? palette.card : palette.fill,
      }}
    />
  );
}
