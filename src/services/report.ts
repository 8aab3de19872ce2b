/** An error that passes through several layers is reported by the first. */
let last: unknown;

/**
 * The one place that an error goes once it is handled. Only a development build prints it, and nothing is sent.
 * `during` is a fixed phrase, and the repository strips its errors, so no value is printed either.
 */
export function report(during: string, error: unknown): void {
  // eslint-disable-next-line no-console
  if (__DEV__ && error !== last) console.warn(`Failed: ${during}.`, error);
  last = error;
}

/** For work whose failure must stop nothing. False if it failed. */
export function attempt(during: string, work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    (error: unknown) => {
      report(during, error);
      return false;
    },
  );
}
