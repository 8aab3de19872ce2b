import { Platform, useWindowDimensions } from 'react-native';

/** A browser's text size setting, which sizes given in pixels do not follow by themselves. 1 on a phone. */
export const BROWSER_SCALE: number =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

export function useFontScale(): number {
  return useWindowDimensions().fontScale * BROWSER_SCALE;
}

/** Whether text is so large for the screen that things side by side have to stack. */
export function useStacked(): boolean {
  const { width } = useWindowDimensions();
  const scale = useFontScale();
  return Math.min(width, 430) / scale < 300;
}
