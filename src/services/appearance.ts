import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ThemeChoice } from '@/domain/model';
import type { Palette } from '@/theme/palette';

/** Themes what the app does not draw itself: the window, the keyboard and the system's pickers. */
export function applyAppearance(choice: ThemeChoice, palette: Palette): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(palette.page);
}
