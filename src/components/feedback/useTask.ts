import { useRef, useState } from 'react';
import { useLocale } from '../../context/settings';
import { describeError } from '../../locales/describeError';
import { useToast } from './toasts';

/** Runs one task at a time, so that a double tap acts once, and tells the user when it fails. */
export function useTask(onError?: (error: unknown) => void) {
  const locale = useLocale();
  const toast = useToast();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  function run(task: () => Promise<unknown>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    task()
      .catch(onError ?? ((error) => toast(describeError(error, locale))))
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }
  return { run, isBusy };
}
