import { startTransition, useOptimistic } from 'react';

/** A control's value and its setter. The control shows a change at once, and the rows, which take longer, follow. */
export function useAhead<Value, Next extends Value>(value: Value, set: (next: Next) => void) {
  const [shown, show] = useOptimistic(value);
  const change = (next: Next) =>
    startTransition(() => {
      show(next);
      set(next);
    });
  return [shown, change] as const;
}
