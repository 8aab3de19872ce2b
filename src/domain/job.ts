/** Long work that yields now and then, so that its runner can let the screen paint. */
export type Job<Result> = Generator<void, Result, void>;

const SLICE = 250;

export function* forEachSliced<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Job<void> {
  for (let start = 0; start < items.length; start += SLICE) {
    items.slice(start, start + SLICE).forEach((item, offset) => visit(item, start + offset));
    yield;
  }
}

export type JobRunner = <Result>(job: Job<Result>) => Promise<Result>;
