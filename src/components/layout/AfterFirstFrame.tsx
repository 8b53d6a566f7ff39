import { useDeferredValue, type ReactNode } from 'react';
import { useSoughtField } from '../../context/routes';

/** Lets a screen answer the tap that opens it before this is drawn, unless it opens at a field. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  const isDue = useDeferredValue(true, useSoughtField().field !== undefined);
  return isDue && children;
}
