import { useState } from 'react';
import { useLocale } from '../../context/settings';
import type { Checkpoint } from '../../documents/exchange/format';
import { describeError } from '../../locales/describeError';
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
    return job(pacedCheckpoint(controller.signal, report), cancel)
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
