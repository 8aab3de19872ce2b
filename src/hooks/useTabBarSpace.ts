import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TAB_BAR_HEIGHT } from '@/theme/layout';

/** The gap under the floating bar, and the padding that lets content scroll clear of it. */
export function useTabBarSpace(): { below: number; clearance: number } {
  const below = Math.max(useSafeAreaInsets().bottom + 4, GUTTER);
  return { below, clearance: below + TAB_BAR_HEIGHT + GUTTER };
}
