import { inEvenParts } from '../../../core/parts';
import { reconciliationOf, stepsStated } from '../../../core/projects/reconciliation';
import { coverageText } from '../../../locales/describeReconciliation';
import { counted } from '../../../locales/names';
import { DASH } from '../../../locales/printNumber';
import type { ProjectSubject } from '../../projectFacts';
import { compactTable, figureColumn, hint, html, textColumn, together, type Markup } from '../html';

/** More columns of figures than fit across a page go on in another table. */
const MOST_COLUMNS = 5;

/** From the register's count and cost to what was valued, and how much of that was inspected. */
export function reconciliationBlock({ project, locale }: ProjectSubject): Markup {
  const { t, print } = locale;
  const reconciliation = reconciliationOf(project);
  const { currencies, aside } = reconciliation;
  const steps = stepsStated(reconciliation);
  const columns = [
    ...(['lines', 'units', 'withoutCost'] as const)
      .filter((key) => key !== 'withoutCost' || steps.some((step) => step[key] > 0))
      .map((key) => ({
        heading: t(`reconciliation.column.${key}`),
        cells: steps.map((step) => print.asRead(step[key], 'amount')),
      })),
    ...currencies.map((currency) => ({
      heading: t('reconciliation.cost', { currency }),
      cells: steps.map(({ costs }) => costs.get(currency)).map((cost) => (cost ? print.cents(cost) : DASH)),
    })),
  ];
  const tables = inEvenParts(columns, MOST_COLUMNS).map((part) =>
    compactTable(
      [textColumn(t('projectReport.assets')), ...part.map(({ heading }) => figureColumn(heading))],
      steps.map(({ id }, i) => [t(`reconciliation.step.${id}`), ...part.map(({ cells }) => cells[i])]),
    ),
  );
  const notes = [
    currencies.length > 0 && t('reconciliation.asRecorded'),
    currencies.length > 1 && t('reconciliation.currencies'),
    aside > 0 && t('reconciliation.aside', counted(aside, locale)),
  ].filter(Boolean);
  const coverage = coverageText(project, locale);
  return together(
    tables.map((table) => html`<div class="compact summed reconciled">${table}</div>`),
    notes.length > 0 && hint(notes.join(' ')),
    coverage && html`<p>${coverage}</p>`,
  );
}
