/** Records are never changed in place, so what follows from one is worked out once, however many callers ask. */
export function remembered<From extends object, Result>(
  derive: (from: From) => Result,
): (from: From) => Result {
  const results = new WeakMap<From, Result>();
  return (from) => {
    let result = results.get(from);
    if (result === undefined) results.set(from, (result = derive(from)));
    return result;
  };
}
