/** Runs `work` after all earlier work. Calls that wait under one key merge. */
export type TakeTurn = <T>(key: unknown, work: () => Promise<T>) => Promise<T>;

export function createTurns(): TakeTurn {
  const waiting = new Map<unknown, Promise<unknown>>();
  let last: Promise<unknown> = Promise.resolve();

  return <T>(key: unknown, work: () => Promise<T>) => {
    if (!waiting.has(key)) {
      const start = () => {
        waiting.delete(key);
        return work();
      };
      last = last.then(start, start);
      waiting.set(key, last);
    }
    return waiting.get(key) as Promise<T>;
  };
}
