import DataLoader from 'dataloader';

/**
 * For hot reads outside a transaction: the calls made in one turn of the event loop share one query.
 * Nothing is cached, and the query starts after every call that it answers, so no answer is stale.
 * `readMany` gives one value for each key, in order.
 */
export function batched<Key, Value>(
  readMany: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(readMany, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}
