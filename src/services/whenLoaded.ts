/** A phone has all its code in one bundle. */
export function whenLoaded(run: () => void): void {
  run();
}
