/** The item of greatest merit, the earliest among equals. */
export function best<T>(items: readonly T[], meritOf: (item: T, index: number) => number): T | undefined {
  if (items.length < 2) return items[0];
  const merits = items.map(meritOf);
  return items[merits.indexOf(merits.reduce((most, merit) => Math.max(most, merit)))];
}

/** The item that occurs most often, the earliest among equals. */
export function commonest<T>(items: readonly T[]): T | undefined {
  const counts = new Map<T, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return best([...counts], ([, count]) => count)?.[0];
}

export const distinct = <T>(items: readonly T[]): T[] => [...new Set(items)];

const MOST_REMEMBERED = 2000;

/** Works out each text or number once, since a table says the same things line after line. */
export function remembering<Result, Key = string>(work: (key: Key) => Result): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => {
    let result = known.get(key);
    if (result === undefined) {
      if (known.size === MOST_REMEMBERED) known.clear();
      known.set(key, (result = work(key)));
    }
    return result;
  };
}
