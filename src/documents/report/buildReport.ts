import { constantsInUse } from '../constantsInUse';
import { reportTitle, type DocumentSubject } from '../facts';
import { curveFigure, valuesFigure } from './charts';
import { cover } from './cover';
import { ledger } from './ledger';
import { numberedSections, reportPage, section, type PageSetup } from './page';
import { appendixBlocks, photoBlocks, technicalSheet, withJpegs } from './sections';
import { sourceTables } from './sources';
import { approachesNotUsed, scopeBlocks, termsBlocks } from './statements';
import { workings } from './workings';

export interface ReportJob extends DocumentSubject, PageSetup {
  /** JPEGs as base64, by photo id. A photo that is not here is left out, and the report says so. */
  photos: ReadonlyMap<string, string>;
}

/** One valuation's report. It leaves out any method that has no value. */
export function buildReport(job: ReportJob): string {
  const { valuation, appraisal, locale, photos } = job;
  const { t } = locale;
  const methods = appraisal.pool.map(({ method }) => method);
  const printed = withJpegs(valuation.photos, photos);

  const { reportNumber, status } = valuation;
  return reportPage({ title: reportTitle(job), reportNumber, isDraft: status === 'draft' }, job, [
    cover(job, printed[0]?.base64),
    numberedSections([
      [t('report.technicalSheet'), () => technicalSheet(job)],
      [t('field.scopeOfWork'), () => [...scopeBlocks(job), ...approachesNotUsed(job)]],
      [t('report.conclusion'), () => [...ledger(job), valuesFigure(job), curveFigure(job)]],
      [t('report.workings'), (number) => workings(number, job)],
      [t('evidence.sources'), () => sourceTables(job)],
      [t('photos.title'), () => photoBlocks(printed, job)],
      [t('report.terms'), () => termsBlocks(job)],
    ]),
    section(t('report.appendix'), appendixBlocks(constantsInUse(methods, job), locale)),
  ]);
}
