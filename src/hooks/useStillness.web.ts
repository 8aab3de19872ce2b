const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** Without Reanimated, which Today has no other use for. */
export function useStillness(): boolean {
  return reducedMotion.matches;
}
