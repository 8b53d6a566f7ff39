import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { addBackStep } from '../../services/backSteps';

/** Has a browser's Back close this screen or dialog, once those opened after it are closed. */
export function useBrowserBack(onBack: () => void, isOpen = true): void {
  const close = useLatestCallback(onBack);
  useEffect(() => (isOpen ? addBackStep(close) : undefined), [isOpen, close]);
}
