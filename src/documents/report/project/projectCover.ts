import { shareFieldOf } from '../../../core/liquidation';
import { coverageOf } from '../../../core/projects/reconciliation';
import { headlineTotal } from '../../../core/projects/totals';
import { describeCounts } from '../../../locales/describeProject';
import { counted } from '../../../locales/names';
import { DASH } from '../../../locales/printNumber';
import { amountInWords } from '../../../locales/words';
import { engagementFacts, reportTitle, stated } from '../../facts';
import { inspectedShare, type ProjectSubject } from '../../projectFacts';
import { coverPage } from '../cover';
import type { Markup } from '../html';
import { valueWithCurrency } from './amounts';

export const isDraft = ({ project, totals }: ProjectSubject): boolean =>
  project.status === 'draft' || totals.unvalued > 0;

function projectHeadline(subject: ProjectSubject) {
  const { project, totals, locale } = subject;
  const { t } = locale;
  const value = headlineTotal(project, totals);
  const label = t(shareFieldOf(project) ? `basis.${project.basisOfValue!}` : 'projectReport.totalValue');
  const textOf = (total: number | null) =>
    total !== null && totals.valued > 0 && valueWithCurrency(total, subject);
  return {
    label,
    text: textOf(value) || DASH,
    words:
      value === null
        ? t(totals.valued > 0 ? 'projectReport.noShare' : 'projectReport.noTotal')
        : amountInWords(value, project.currency, locale.language),
    others: stated([
      [t('projectReport.totalValue'), textOf(totals.total)],
      [t('basis.orderlyLiquidation'), textOf(totals.orderlyTotal)],
      [t('basis.forcedLiquidation'), textOf(totals.forcedTotal)],
    ]).filter((other) => other.label !== label),
    remarks: totals.unvalued > 0 ? [t('projectReport.lacks', counted(totals.unvalued, locale))] : [],
  };
}

export function projectCover(subject: ProjectSubject): Markup {
  const { project, totals, locale } = subject;
  const { t, print } = locale;
  const record = { valuation: project, locale };
  const outside = (['missing', 'excluded'] as const)
    .filter((sighting) => totals[sighting] > 0)
    .map((sighting) => `${t(`projectReport.list.${sighting}`)}: ${print.money(totals[sighting])}`);
  const facts = [
    ...stated([
      [t('projectReport.assets'), describeCounts(totals, locale)],
      [t('assetsSeen.label'), totals.valued > 0 && t('assetsSeen.tally', inspectedShare(subject).counts)],
      [t('projectReport.outside'), outside.join('\n')],
    ]),
    ...engagementFacts(record, coverageOf(project).days),
    ...stated([
      [t('field.premise'), project.premise && t(`premise.${project.premise}`)],
      [t('field.valuationDate'), locale.longDate(project.valuationDate)],
    ]),
  ];
  return coverPage(
    { title: reportTitle(record), isDraft: isDraft(subject), headline: projectHeadline(subject), facts },
    subject,
  );
}
