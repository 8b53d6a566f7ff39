import { isCounted, type AssetLine } from '../core/projects/assetLine';
import { countedLines, projectFindings, subtotalsByClass } from '../core/projects/breakdown';
import type { Project } from '../core/projects/project';
import { coverageOf } from '../core/projects/reconciliation';
import { totalsOf, type Totals } from '../core/projects/totals';
import type { Appraiser } from '../core/settings';
import { signerOf } from '../core/signer';
import type { Valuation } from '../core/valuation';
import { inspectionText } from '../locales/describeStatements';
import type { Locale } from '../locales/locale';
import { wordedForMany } from '../locales/wordedForMany';
import { reportTitle, type DocumentSubject } from './facts';
import { statementFacts } from './statementFacts';

/** What a project's report is made from. */
export interface ProjectSubject extends Pick<DocumentSubject, 'appraiser' | 'statements' | 'locale'> {
  project: Project;
  totals: Totals;
  /** The classes that have assets to count, each with the lines that it adds to the total. */
  classes: ReturnType<typeof subtotalsByClass>;
  /** Those lines, class after class. A line's number is its place here, counted from 1. */
  lines: AssetLine[];
}

/** How many of the total's assets were inspected, of how many. */
export function inspectedShare({ project, locale }: Pick<ProjectSubject, 'project' | 'locale'>) {
  const { seen, all } = coverageOf(project);
  return {
    extent: seen === 0 ? ('none' as const) : seen < all ? ('some' as const) : ('all' as const),
    counts: { seen: locale.print.money(seen), all: locale.print.money(all) },
  };
}

/** A project with its results, and with whoever signs it on a device that has these Settings. */
export function projectSubjectOf(project: Project, device: Appraiser, locale: Locale): ProjectSubject {
  const totals = totalsOf(project);
  const classes = subtotalsByClass(project, countedLines(project));
  const lines = classes.flatMap((one) => one.lines);
  const ofMany = wordedForMany(locale);
  const { extent, counts } = inspectedShare({ project, locale });
  const visit = inspectionText(project, ofMany, coverageOf(project).days);
  const inspection = {
    label: locale.t('field.inspection'),
    text: `${visit} ${locale.t(`assetsSeen.${extent}`, counts)}`.trim(),
  };
  return {
    project,
    totals,
    classes,
    lines,
    appraiser: signerOf(project, device),
    statements: { ...statementFacts(project, projectFindings(project), ofMany), inspection: [inspection] },
    locale,
  };
}

/** "M-03 Welder". */
export const taggedTitle = (asset: Valuation, locale: Locale): string =>
  `${asset.tag} ${reportTitle({ valuation: asset, locale })}`.trim();

/** Gives a function from an asset to its line's number, "Line 7", or to why it has none. */
export function standingIn({ lines, locale: { t } }: ProjectSubject): (asset: Valuation) => string {
  const numbers = new Map(lines.map(({ own }, i) => [own, String(i + 1)]));
  return (asset) => {
    const number = numbers.get(asset);
    if (number) return t('projectReport.line', { number });
    return t(isCounted(asset) ? 'projectReport.unvalued' : `sighting.${asset.sighting}`);
  };
}
