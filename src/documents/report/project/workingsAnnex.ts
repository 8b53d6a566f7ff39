import { appraise } from '../../../core/appraise';
import { resolvedOf, type AssetLine } from '../../../core/projects/assetLine';
import { quantityOf } from '../../../core/projects/lineFigures';
import { isValuedByClass } from '../../../core/projects/lineWorking';
import { constantLister } from '../../constantsInUse';
import { taggedTitle, type ProjectSubject } from '../../projectFacts';
import { hint, html, together, type Content } from '../html';
import { ledger } from '../ledger';
import { appendixBlocks, obsolescence } from '../sections';
import { sourceTables } from '../sources';
import { workings } from '../workings';
import { valueWithCurrency } from './amounts';
import { headedTable } from './headedTable';

const isAnnexed = (line: AssetLine, { project }: ProjectSubject) =>
  !project.omittedAnnexes.includes('workings') &&
  !isValuedByClass(line) &&
  appraise(resolvedOf(line)).pool.length > 0;

/** The reconciliation, workings and sources of a line with methods of its own, as its own report would give them. */
export function annexedWorkings(line: AssetLine, number: number, subject: ProjectSubject): Content[] {
  if (!isAnnexed(line, subject)) return [];
  const { locale } = subject;
  const { t, print } = locale;
  const valuation = resolvedOf(line);
  const asset = { ...subject, valuation, appraisal: appraise(valuation) };
  const quantity = quantityOf(line);
  const [reconciliation, ...reasons] = ledger(asset);
  return [
    together(
      html`<h3 class="annexed typed">${t('projectReport.line', { number: String(number) })} · ${taggedTitle(valuation, locale)}</h3>`,
      quantity !== 1 &&
        hint(
          t('projectReport.perUnit', {
            quantity: print.asRead(quantity),
            value: valueWithCurrency(line.value!, subject),
          }),
        ),
      reconciliation,
    ),
    ...reasons,
    obsolescence(asset),
    ...workings(number, asset),
    ...headedTable(t('evidence.sources'), sourceTables(asset)),
  ];
}

/** The constants that those workings draw on, once for them all. */
export function annexedConstants(subject: ProjectSubject): Content[] {
  const { lines, locale } = subject;
  const { ofMethod, ofAverage } = constantLister(locale);
  const valuations = lines.filter((line) => isAnnexed(line, subject)).map(resolvedOf);
  if (valuations.length === 0) return [];
  const groups = valuations.flatMap((valuation) =>
    appraise(valuation).pool.flatMap(({ method }) => ofMethod(method, valuation)),
  );
  const [first, ...rest] = appendixBlocks([...groups, ...ofAverage()], locale);
  return [together(html`<h3 class="annexed">${locale.t('constants.title')}</h3>`, first), ...rest];
}
