import { setImmediate as giveWay } from 'node:timers/promises';

const TURN_MS = 5;

/** Goes through a long list, and lets the process's other requests in as it goes. */
export async function* inTurns<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let since = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - since < TURN_MS) continue;
    await giveWay();
    since = performance.now();
  }
}

export async function flatMapInTurns<Item, Result>(
  items: Iterable<Item>,
  map: (item: Item) => Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const item of inTurns(items)) results.push(...map(item));
  return results;
}
