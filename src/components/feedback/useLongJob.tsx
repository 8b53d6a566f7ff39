import { createContext, useContext, useState, type ReactNode } from 'react';
import type { WayBack } from '../../context/editor';
import { useLocale } from '../../context/settings';
import type { Checkpoint } from '../../core/checkpoint';
import { describeError } from '../../locales/describeError';
import { nextTurn } from '../../services/transfer/nextTurn';
import { pacedCheckpoint } from '../../services/transfer/pacing';
import { Dialog } from './Dialog';
import { JobProgress } from './JobProgress';
import { useToast } from './toasts';

type Shown = { title: string; progress: number; cancel(): void } | { title: string; text: string };

/** Runs a job under a dialog with its progress and Cancel, which then shows any failure. */
export function useLongJob() {
  const locale = useLocale();
  const { t } = locale;
  const toast = useToast();
  const [shown, setShown] = useState<Shown | null>(null);

  /** Gives null when the job was cancelled or failed, having said so. */
  function withProgress<Result>(
    title: string,
    failureTitle: string,
    job: (checkpoint: Checkpoint, cancel: () => void) => Promise<Result>,
  ) {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    const report = (progress: number) => setShown({ title, progress, cancel });
    report(0);
    // The dialog is drawn before the job's first stretch.
    return nextTurn()
      .then(() => job(pacedCheckpoint(controller.signal, report), cancel))
      .finally(() => setShown(null))
      .catch((error: unknown) => {
        if (controller.signal.aborted) toast(t('transfer.cancelled'));
        else setShown({ title: failureTitle, text: describeError(error, locale) });
        return null;
      });
  }

  const dialog =
    shown &&
    ('progress' in shown ? (
      <Dialog isSticky title={shown.title} onDismiss={shown.cancel}>
        <JobProgress label={shown.title} progress={shown.progress} />
      </Dialog>
    ) : (
      <Dialog {...shown} dismissLabel={t('action.close')} onDismiss={() => setShown(null)} />
    ));

  return { withProgress, dialog };
}

const LastingJobContext = createContext<ReturnType<typeof useLongJob>['withProgress'] | null>(null);

export function JobScope({ children }: { children: ReactNode }) {
  const { withProgress, dialog } = useLongJob();
  return (
    <LastingJobContext value={withProgress}>
      {children}
      {dialog}
    </LastingJobContext>
  );
}

/** Gives a function that says what a large change did, with an Undo that shows its progress on whatever screen follows. */
export function useLongUndoOffer() {
  const { t } = useLocale();
  const toast = useToast();
  const withProgress = useContext(LastingJobContext)!;
  return (text: string, undo: WayBack | null) =>
    toast(text, undo ? () => withProgress(t('transfer.undoing'), t('transfer.undoFailed'), undo) : undefined);
}
