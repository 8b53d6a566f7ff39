import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useLocale, useSettings } from '../../context/settings';
import { useValuationEditor } from '../../context/workspace';
import type { Settings } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import { subjectOf } from '../../documents/facts';
import type { Locale } from '../../locales/locale';
import { reportPhotos } from '../../services/pdf/reportPhotos';

/** Turns the report's HTML into what the platform shows. */
type Finish<Shown> = (html: string, valuation: Valuation, settings: Settings) => Promise<Shown>;

async function makeReport<Shown>(
  valuation: Valuation,
  settings: Settings,
  locale: Locale,
  finish: Finish<Shown>,
) {
  const [{ buildReport }, photos] = await Promise.all([
    import('../../documents/report/buildReport'),
    reportPhotos(valuation.photos),
  ]);
  const html = buildReport({
    ...subjectOf(valuation, settings, locale),
    photos,
    paperSize: settings.paperSize,
    printerSetsPage: Platform.OS === 'ios',
  });
  return {
    shown: await finish(html, valuation, settings),
    photosLeftOut: valuation.photos.length - photos.size,
  };
}

export function useReport<Shown>(finish: Finish<Shown>) {
  const locale = useLocale();
  const { settings } = useSettings();
  const { current } = useValuationEditor();
  const [valuation] = useState(current);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{
    shown?: Shown;
    photosLeftOut?: number;
    failure?: { error: unknown };
  }>({});

  useEffect(() => {
    makeReport(valuation, settings, locale, finish).then(setOutcome, (error: unknown) =>
      setOutcome({ failure: { error } }),
    );
  }, [valuation, settings, locale, finish, attempt]);

  function retry() {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { ...outcome, title: valuation.title, retry };
}
