/** From −1 to 1, always the same for the same seed, and 0 for seed 0. */
export function noise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}
