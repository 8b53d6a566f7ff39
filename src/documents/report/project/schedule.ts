import type { Totals } from '../../../core/projects/totals';
import { sum } from '../../../core/statistics/summary';
import { className, totalLabel } from '../../../locales/describeProject';
import type { ProjectSubject } from '../../projectFacts';
import { cells, html, type Content, type Markup } from '../html';
import type { PageSetup } from '../page';
import { SCHEDULE } from '../paper';
import { valuesStated, valueText } from './amounts';
import { INPUTS, MARKS, type InputKey, type ScheduleEntry } from './scheduleEntry';
import { linesOf, scheduleLayout, type ScheduleLayout } from './scheduleLayout';

const { fontSize, smallSize, lineHeight, padding, band, rule } = SCHEDULE;
/** In points: the section's heading, and the size that a bold text is measured at. */
const [HEADING_HEIGHT, BOLD_SIZE] = [31, 9];

/** Rows that stay on one page, and the most that they stand in points. */
interface Block {
  markup: Content;
  height: number;
}

const bandOf = (row: Markup, lines: number): Block => ({
  markup: html`<tbody>${row}</tbody>`,
  height: lines * lineHeight + 2 * band + rule,
});

const groupBlock = (name: string, { beneath }: ScheduleLayout) =>
  bandOf(
    html`<tr class="band group"><th scope="rowgroup" class="words">${name}</th></tr>`,
    linesOf(name, beneath, BOLD_SIZE),
  );

const sumBlock = (label: string, results: string[], { description }: ScheduleLayout) =>
  bandOf(
    html`<tr class="line band sum"><td></td><th scope="row" class="words">${label}</th>${cells(results)}</tr>`,
    linesOf(label, description, BOLD_SIZE),
  );

function entryBlock(entry: ScheduleEntry, number: number, layout: ScheduleLayout): Block {
  const { tag, title, details, results, note } = entry;
  const [quantity, value, ...liquidations] = results;
  const inputRows = layout.inputRows.map((columns) => columns.map(({ key }) => entry.inputs[key]));
  const hasInputs = inputRows.some((inputs) => inputs.some(Boolean));
  const rows = [
    html`<tr class="line"><td class="quiet">${number}</td><td class="words">${tag && html`<b>${tag}</b> `}${title}${details && html` <span class="quiet">· ${details}</span>`}</td><td>${quantity}</td><td><b>${value}</b></td>${cells(liquidations)}</tr>`,
    hasInputs && inputRows.map((inputs) => html`<tr class="inputs">${cells(inputs)}</tr>`),
    note && html`<tr class="note"><td class="words">${note}</td></tr>`,
  ];
  const lines =
    linesOf(`${tag} ${title} · ${details}`, layout.description, fontSize) +
    (hasInputs ? inputRows.length : 0) +
    (note ? linesOf(note, layout.beneath, smallSize) : 0);
  return { markup: html`<tbody>${rows}</tbody>`, height: lines * lineHeight + 2 * padding + rule };
}

const joined = (blocks: Block[]): Block => ({
  markup: blocks.map(({ markup }) => markup),
  height: sum(blocks.map(({ height }) => height)),
});

interface Group {
  heading: Block;
  continued: Block;
  blocks: Block[];
}

/** Fills each page in turn. A group's heading stays with a line, and comes again on each page that it runs on to. */
function inPages(groups: Group[], room: number): Content[][] {
  const pages: Content[][] = [[]];
  let left = room - HEADING_HEIGHT;
  for (const { heading, continued, blocks } of groups)
    blocks.forEach((block, i) => {
      let placed = i === 0 ? joined([heading, block]) : block;
      if (placed.height > left && pages[0]!.length > 0) {
        pages.push([]);
        left = room;
        if (i > 0) placed = joined([continued, block]);
      }
      pages[pages.length - 1]!.push(placed.markup);
      left -= placed.height;
    });
  return pages;
}

/**
 * The schedule of assets, from the entry of each of the subject's lines. It is cut into pages here, each with
 * its header and its key, since WebKit repeats no header and a long report is printed in parts.
 */
export function schedulePages(entries: ScheduleEntry[], subject: ProjectSubject & PageSetup): Markup[] {
  if (entries.length === 0) return [];
  const { project, locale, paperSize } = subject;
  const { t } = locale;
  const values = valuesStated(subject);
  const sumsOf = (totals: Totals) => ['', ...values.map(({ total }) => valueText(totals[total]!, subject))];
  const keys = (Object.keys(INPUTS) as InputKey[]).filter((key) => entries.some(({ inputs }) => inputs[key]));
  const results = [`${t('schedule.column.quantity')}\u00a0(q)`, ...values.map(({ heading }) => heading)].map(
    (heading, i) => ({
      heading,
      cells: [...entries.map((entry) => entry.results[i]!), sumsOf(subject.totals)[i]!],
    }),
  );
  const inputs = keys.map((key) => ({
    key,
    heading: `${t(`schedule.column.${key}`)}\n${INPUTS[key].replace(' ', '\u00a0') || '\u00a0'}`,
    cells: entries.map((entry) => entry.inputs[key] ?? ''),
  }));
  const layout = scheduleLayout(paperSize, entries.length, results, inputs);
  const summed = (totals: Totals, name: string) =>
    sumBlock(totalLabel(totals, locale, name), sumsOf(totals), layout);

  let count = 0;
  const groups = subject.classes
    .filter(({ lines }) => lines.length > 0)
    .map(({ of, totals, lines }): Group => {
      const name = className(of, locale);
      const blocks = lines.map(() => entryBlock(entries[count]!, ++count, layout));
      const sums = [
        summed(totals, t('schedule.subtotal', { name })),
        ...(count === entries.length ? [summed(subject.totals, t('projects.total'))] : []),
      ];
      return {
        heading: groupBlock(name, layout),
        continued: groupBlock(t('schedule.continued', { name }), layout),
        blocks: [...blocks.slice(0, -1), joined([...blocks.slice(-1), ...sums])],
      };
    });

  const headings = (columns: { heading: string }[]) =>
    columns.map(({ heading }) => html`<th scope="col">${heading}</th>`);
  const header = html`<thead><tr class="line"><th scope="col">#</th><th scope="col" class="words">${t('report.asset')}</th>${headings(results)}</tr>${layout.inputRows.map((columns) => html`<tr class="inputs">${headings(columns)}</tr>`)}</thead>`;
  const key = [
    t('schedule.amountsIn', { currency: project.currency }),
    ...(Object.keys(MARKS) as (keyof typeof MARKS)[]).map(
      (mark) => `${MARKS[mark]}\u00a0${t(`schedule.mark.${mark}`)}`,
    ),
  ].join(' · ');
  const frame =
    (layout.headingLines + linesOf(key, layout.width, smallSize)) * lineHeight + 3 * padding + rule + band;
  return inPages(groups, layout.height - frame).map(
    (rows, i) =>
      html`<div class="sheet ${i > 0 && 'next'}" style="${layout.style}"><table>${header}${rows}</table><p class="key quiet">${key}</p></div>`,
  );
}
