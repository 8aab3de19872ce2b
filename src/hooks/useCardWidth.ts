import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, GUTTER } from '@/theme/layout';

/** Inside the page's gutters and a card's. It is known without a layout pass, so a chart draws in one frame. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GUTTER * 4;
}
