import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useLocale, useSettings } from '../../context/settings';
import type { Checkpoint } from '../../core/checkpoint';
import type { Appraiser } from '../../core/settings';
import type { PageSetup } from '../../documents/report/page';
import { pacedCheckpoint } from '../../services/transfer/pacing';

/** What a report needs besides its record. */
export interface ReportSetup extends PageSetup {
  device: Appraiser;
  checkpoint: Checkpoint;
  /** Tells when the report is no longer wanted, whether it is made by then or not. */
  signal: AbortSignal;
}

/** A report as the platform shows it. */
export interface Made<Shown> {
  shown: Shown;
  photosLeftOut: number;
}

type Outcome<Shown> = Partial<Made<Shown>> & { progress?: number; failure?: { error: unknown } };

export type Report<Shown> = Outcome<Shown> & { title: string; retry(): void };

/** Makes the report of a record as it was when the screen opened, and stops if the screen closes first. */
export function useReport<Item extends { title: string }, Shown>(
  current: () => Item,
  make: (record: Item, setup: ReportSetup) => Promise<Made<Shown>>,
): Report<Shown> {
  const locale = useLocale();
  const { settings } = useSettings();
  const [record] = useState(current);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Shown>>({});

  useEffect(() => {
    const controller = new AbortController();
    const show = (next: Outcome<Shown>) => void (controller.signal.aborted || setOutcome(next));
    make(record, {
      device: settings,
      locale,
      paperSize: settings.paperSize,
      printerSetsPage: Platform.OS === 'ios',
      signal: controller.signal,
      checkpoint: pacedCheckpoint(controller.signal, (progress) => show({ progress })),
    }).then(show, (error: unknown) => show({ failure: { error } }));
    return () => controller.abort();
  }, [record, settings, locale, make, attempt]);

  function retry() {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { ...outcome, title: record.title, retry };
}
