import { useEffect, useEffectEvent, useRef } from 'react';
import { useSoughtField, useStack } from '../../context/routes';

/** Calls back when the route seeks one of these fields, and takes it off the route so that it is sought once. */
export function useArrival<Name extends string>(names: Name[], onArrive: (name: Name) => void): void {
  const stack = useStack();
  const { field } = useSoughtField();
  const sought = names.find((name) => name === field);
  const arrive = useEffectEvent(onArrive);
  const latest = useRef<Name>(undefined);

  useEffect(() => {
    if (!sought) return;
    // By the next frame, a panel or row that has just opened is laid out.
    const frame = requestAnimationFrame(() => {
      latest.current = sought;
      stack.setParams({ field: undefined, row: undefined });
      arrive(sought);
    });
    return () => cancelAnimationFrame(frame);
  }, [sought, stack]);

  // A screen that is still sliding in may refuse the focus.
  useEffect(
    () =>
      stack.addListener('transitionEnd', ({ data }) => {
        if (latest.current && !data.closing) arrive(latest.current);
        latest.current = undefined;
      }),
    [stack],
  );
}
