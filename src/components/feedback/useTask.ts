import { useRef, useState } from 'react';
import { useLocale } from '../../context/settings';
import { describeError } from '../../locales/describeError';
import { takingTurns } from '../../services/inTurn';
import { useToast } from './toasts';

type Task = () => Promise<unknown>;

/**
 * Runs tasks in turn, and tells the user when one fails. A name that is under way is not taken again, so a
 * double tap acts once. Tasks that exclude each other, such as two ways off a screen, go unnamed.
 */
export function useTask(onError?: (error: unknown) => void) {
  const locale = useLocale();
  const toast = useToast();
  const underWay = useRef(new Set<string>());
  const [inTurn] = useState(takingTurns);
  const [isBusy, setBusy] = useState(false);

  function runAs(name: string, task: Task): void {
    if (underWay.current.has(name)) return;
    underWay.current.add(name);
    setBusy(true);
    inTurn(task)
      .catch(onError ?? ((error) => toast(describeError(error, locale))))
      .finally(() => {
        underWay.current.delete(name);
        setBusy(underWay.current.size > 0);
      });
  }
  return { run: (task: Task) => runAs('', task), runAs, isBusy };
}
