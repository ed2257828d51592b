/**
 * Makes one call of `run` for the first item and all that come before `ready`
 * resolves. `ready` is given the call before, for those that take turns.
 */
export function gathering<Item, Result>(
  ready: (previous: unknown) => Promise<unknown>,
  run: (items: Item[]) => Result | Promise<Result>
): (item: Item) => Promise<{ result: Result; index: number }> {
  let batch: { items: Item[]; done: Promise<Result> } | undefined;
  let running: Result | Promise<Result> | undefined;

  async function runSoon(items: Item[]): Promise<Result> {
    await ready(running);
    batch = undefined;
    running = run(items);

    return running;
  }

  return async item => {
    const items = batch?.items ?? [];
    const index = items.push(item) - 1;

    batch ??= { items, done: runSoon(items) };

    return { result: await batch.done, index };
  };
}
