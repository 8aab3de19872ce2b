import type { ThemeChoice } from '@/domain/model';
import type { Palette } from '@/theme/palette';

/** public/index.html themes the page and the browser's own controls from this attribute. */
export function applyAppearance(choice: ThemeChoice, palette: Palette): void {
  document.documentElement.dataset.theme = choice;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', palette.page);
}
