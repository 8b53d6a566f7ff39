import type { AssetLine } from '../../../core/projects/assetLine';
import { breakdownOf } from '../../../core/projects/breakdown';
import { costTotalsOf } from '../../../core/projects/lineFigures';
import { totalsOfAssets, type Totals } from '../../../core/projects/totals';
import { className, totalLabel } from '../../../locales/describeProject';
import { DASH } from '../../../locales/printNumber';
import type { ProjectSubject } from '../../projectFacts';
import { dataTable, figureColumn, hint, html, textColumn, type Content } from '../html';
import { valuesStated, valueText } from './amounts';
import { headedTable } from './headedTable';

interface Group {
  name: string;
  totals: Totals;
  lines: AssetLine[];
}

const PARTIAL = '*';

/** None where no asset has a location. */
function placesOf({ project, locale }: ProjectSubject): Group[] {
  const { places } = breakdownOf(project);
  if (!places.some(({ of }) => of)) return [];
  return places.map(({ of, totals: { unvalued }, lines }) => ({
    name: of || locale.t('projectReport.noPlace'),
    // A breakdown does not keep its liquidation totals up to date.
    totals: {
      ...totalsOfAssets(
        project,
        lines.map(({ own }) => own),
      ),
      unvalued,
    },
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

  const rowOf = ({ name, totals, lines }: Group, sums = costTotalsOf(lines)) => [
    totalLabel(totals, locale, name),
    print.money(totals.valued),
    ...costs.map(({ key }) => {
      const { total, isPartial } = sums[key];
      return total === null ? DASH : (isPartial ? `${PARTIAL} ` : '') + print.cents(total);
    }),
    ...values.map(({ total }) => (totals.valued > 0 ? valueText(totals[total]!, subject) : DASH)),
  ];
  const tableOf = (by: 'byClass' | 'byPlace', first: string, groups: Group[]) =>
    groups.length === 0
      ? []
      : headedTable(
          t(`projectReport.${by}`, { currency: project.currency }),
          dataTable(
            [
              textColumn(first),
              figureColumn(t('projectReport.assets')),
              ...[...costs, ...values].map(({ heading }) => figureColumn(heading)),
            ],
            [
              ...groups.map((group) => rowOf(group)),
              rowOf({ ...subject, name: t('projects.total') }, overall),
            ],
          ).map((part, i, parts) =>
            i === parts.length - 1 ? html`<div class="summed">${part}</div>` : part,
          ),
        );

  const classes = subject.classes.map((one) => ({ ...one, name: className(one.assetClass, locale) }));
  return [
    ...tableOf('byClass', t('field.classId'), classes),
    ...tableOf('byPlace', t('field.location'), placesOf(subject)),
    ...(costs.some(({ key }) => overall[key].isPartial)
      ? [hint(`${PARTIAL} ${t('projectReport.partial')}`)]
      : []),
  ];
}
