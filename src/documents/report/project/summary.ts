import { inEvenParts } from '../../../core/parts';
import type { AssetLine } from '../../../core/projects/assetLine';
import { breakdownOf } from '../../../core/projects/breakdown';
import { costTotalsOf } from '../../../core/projects/lineFigures';
import { totalsOfAssets, type Totals } from '../../../core/projects/totals';
import { className, totalLabel } from '../../../locales/describeProject';
import { DASH } from '../../../locales/printNumber';
import type { ProjectSubject } from '../../projectFacts';
import { compactTable, figureColumn, hint, html, textColumn, type Content } from '../html';
import { valuesStated, valueText } from './amounts';
import { headedTable } from './headedTable';
import { widthOf } from './scheduleLayout';

interface Group {
  name: string;
  totals: Totals;
  lines: AssetLine[];
}

const PARTIAL = '*';
/** In points. Figures that would take more are set smaller, to leave the names a column. */
const FIGURES_WIDTH = 320;
/** In points. Figures that would have to be set smaller go on in a second table. */
const SMALLEST_TYPE = 6.5;

/** None where no asset has a location. */
function placesOf({ project, locale }: ProjectSubject): Group[] {
  const { places } = breakdownOf(project);
  if (!places.some(({ of }) => of)) return [];
  return places.map(({ of, assets, lines }) => ({
    name: of || locale.t('projectReport.noPlace'),
    // A breakdown does not keep its liquidation totals up to date.
    totals: totalsOfAssets(project, assets),
    lines,
  }));
}

/** The total by class and by location, beside what the same assets cost new and stand at in the books. */
export function summaryBlocks(subject: ProjectSubject): Content[] {
  const { project, locale } = subject;
  const { t, print } = locale;
  const overall = costTotalsOf(subject.lines);
  const costs = (
    [
      { key: 'costNew', heading: t('projectReport.costNew') },
      { key: 'bookValue', heading: t('field.bookValue') },
    ] as const
  ).filter(({ key }) => overall[key].total !== null);
  const values = valuesStated(subject);

  const rowOf = ({ name, totals, lines }: Group, sums = costTotalsOf(lines)) => ({
    label: totalLabel(totals, locale, name),
    figures: [
      print.money(totals.valued),
      ...costs.map(({ key }) => {
        const { total, isPartial } = sums[key];
        return total === null ? DASH : (isPartial ? `${PARTIAL} ` : '') + print.cents(total);
      }),
      ...values.map(({ total }) => (totals.valued > 0 ? valueText(totals[total]!, subject) : DASH)),
    ],
  });
  const totalRow = rowOf({ ...subject, name: t('projects.total') }, overall);
  const columns = [
    figureColumn(t('projectReport.assets')),
    ...[...costs, ...values].map(({ heading }) => figureColumn(heading)),
  ];
  const sizeOf = (places: number[]) =>
    FIGURES_WIDTH / widthOf(places.map((j) => totalRow.figures[j]).join(''));
  const all = [...columns.keys()];
  const tables = sizeOf(all) < SMALLEST_TYPE ? inEvenParts(all, Math.ceil(all.length / 2)) : [all];

  function tableOf(by: 'byClass' | 'byPlace', first: string, groups: Group[]) {
    if (groups.length === 0) return [];
    const rows = [...groups.map((group) => rowOf(group)), totalRow];
    const parts = tables.flatMap((places) =>
      compactTable(
        [textColumn(first), ...places.map((j) => columns[j]!)],
        rows.map(({ label, figures }) => [label, ...places.map((j) => figures[j])]),
      ).map(
        (part, i, { length }) =>
          html`<div class="${i === length - 1 && 'summed'}" style="--fitting: ${sizeOf(places).toFixed(2)}pt">${part}</div>`,
      ),
    );
    return headedTable(t(`projectReport.${by}`, { currency: project.currency }), parts);
  }

  const classes = subject.classes.map((one) => ({ ...one, name: className(one.of, locale) }));
  return [
    ...tableOf('byClass', t('field.classId'), classes),
    ...tableOf('byPlace', t('field.location'), placesOf(subject)),
    ...(costs.some(({ key }) => overall[key].isPartial)
      ? [hint(`${PARTIAL} ${t('projectReport.partial')}`)]
      : []),
    ...(subject.totals.unvalued > 0 ? [hint(t('projectReport.lackingHint'))] : []),
  ];
}
