import { useEffect, useRef, useState } from 'react';
import type { Decide, MergeOffer } from '../../services/transfer/mergeProject';

export interface MergeQuestion {
  offer: MergeOffer;
  answer(decision: Awaited<ReturnType<Decide>>): void;
  /** Gives up the whole import. */
  cancel(): void;
}

/** What an import is waiting to be told. With nobody left to ask, the import is cancelled. */
export function useMergeQuestion() {
  const [question, setQuestion] = useState<MergeQuestion | null>(null);
  const asker = useRef<{ cancel?(): void } | null>(null);
  useEffect(() => {
    asker.current = {};
    return () => {
      asker.current?.cancel?.();
      asker.current = null;
    };
  }, []);

  const ask = (offer: MergeOffer, cancelJob: () => void): ReturnType<Decide> =>
    new Promise<Awaited<ReturnType<Decide>>>((answer, reject) => {
      function cancel() {
        cancelJob();
        reject(new Error('Cancelled'));
      }
      if (!asker.current) return cancel();
      asker.current = { cancel };
      setQuestion({ offer, answer, cancel });
    }).finally(() => {
      if (asker.current) asker.current = {};
      setQuestion(null);
    });

  return { question, ask };
}
