import { useDeferredValue, type ReactNode } from 'react';
import { useSoughtField } from '../../context/routes';

/** Cards that follow a screen's first frame, unless the screen opens at a field that may be among them. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const isDue = useDeferredValue(true, useSoughtField().field !== undefined);
  return isDue && children;
}
