export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type Weight = keyof typeof FONTS;

/** Sizes that are large already grow less with the system's text size: by `maxScale` at most. */
export const SIZES = {
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, maxScale: 2 },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1, maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.2, maxScale: 2 },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.4, maxScale: 1.7 },
  heading: { fontSize: 28, lineHeight: 34, letterSpacing: -0.8, maxScale: 1.4 },
  large: { fontSize: 34, lineHeight: 42, letterSpacing: -1, maxScale: 1.3 },
  hero: { fontSize: 56, lineHeight: 68, letterSpacing: -2, maxScale: 1.1 },
} as const;

export type Size = keyof typeof SIZES;
