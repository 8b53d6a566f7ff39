import { AGE, depreciationAge } from '../../core/age';
import { isForeign } from '../../core/exchangeRates';
import { ASSET_FIELDS } from '../../core/fields/asset';
import { adjustmentGrid, type AdjustmentGrid } from '../../core/methods/comparison';
import { inEvenParts } from '../../core/parts';
import { describeGridRow, gridCautions } from '../../locales/describeComparison';
import { fieldText, optionWord } from '../../locales/describeField';
import { DASH } from '../../locales/printNumber';
import type { DocumentSubject } from '../facts';
import { hint, html, type Content } from './html';

/** More comparables than this would not fit across a page beside the subject. */
const MOST_ABREAST = 4;
/** In percent of the page: what the comparables share, and the most that one takes. */
const WIDTH = { all: 60, one: 40 };

const offersIn = (grid: AdjustmentGrid, { valuation, locale }: DocumentSubject) =>
  valuation.comparables.map((row, i) => ({
    row,
    name: locale.t('regression.row', { row: String(i + 1) }),
    ...describeGridRow(row, grid.rows[i], valuation, locale),
  }));

type Offer = ReturnType<typeof offersIn>[number];

interface GridLine {
  label: string;
  of(offer: Offer): Content;
  ofSubject?: string;
  look?: 'words' | 'subtotal';
  /** The line is printed only if some comparable calls for it. */
  calledFor?(offer: Offer): unknown;
}

function gridLines(grid: AdjustmentGrid, { valuation, locale }: DocumentSubject): GridLine[] {
  const { t, print } = locale;
  const ownCondition = optionWord(ASSET_FIELDS.condition, valuation.asset.condition, locale);
  const words = (label: string, of: (offer: Offer) => string): GridLine => ({
    label,
    of,
    look: 'words',
    calledFor: (offer) => of(offer).trim(),
  });
  const factor = (
    label: string,
    key: 'rate' | 'discount' | 'ratio' | 'adjustment',
    applies: (offer: Offer) => unknown,
  ): GridLine => ({
    label,
    of: (offer) => (applies(offer) ? `×\u00a0${offer[key]}` : DASH),
    calledFor: applies,
  });
  return [
    words(t('evidence.description'), ({ row }) => row.description),
    { label: t('comparison.kind'), of: ({ kind }) => kind },
    { label: t('comparison.listed'), of: ({ listed }) => listed },
    factor(t('field.rate'), 'rate', ({ row }) => isForeign(valuation, row.currency)),
    factor(
      t('field.askingDiscountPercent'),
      'discount',
      ({ row }) => !row.sold && valuation.askingDiscountPercent,
    ),
    { label: `${t('step.marketPrice')} (${valuation.currency})`, of: ({ price }) => price, look: 'subtotal' },
    {
      label: t('field.ageYears'),
      of: ({ age }) => age,
      ofSubject: fieldText(AGE.field, depreciationAge(valuation), valuation, locale),
    },
    {
      label: t('field.condition'),
      of: ({ condition }) => condition || t('whenBlank.rowCondition'),
      ofSubject: ownCondition,
    },
    {
      label: t('step.percentGood'),
      of: ({ percentGood }) => percentGood,
      ofSubject: print.short(grid.percentGood, 6),
    },
    factor(t('evidence.ratio'), 'ratio', ({ ratio }) => ratio !== DASH),
    factor(t('field.adjustmentPercent'), 'adjustment', ({ row }) => row.adjustmentPercent),
    words(t('field.adjustmentReason'), ({ row }) => (row.adjustmentPercent ? row.adjustmentReason : '')),
    {
      label: `${t('comparison.adjusted')} (A,\u00a0${valuation.currency})`,
      of: ({ adjusted, caution }) =>
        caution ? html`<s>${adjusted}</s> <span class="marked">${caution}</span>` : adjusted,
      look: 'subtotal',
    },
  ];
}

/** The adjustment grid as appraisers lay it out: a column for each comparable, from its listed price down. */
export function gridBlocks(subject: DocumentSubject): Content[] {
  const { valuation, locale } = subject;
  const { t } = locale;
  const grid = adjustmentGrid(valuation) as AdjustmentGrid;
  const offers = offersIn(grid, subject);
  const lines = gridLines(grid, subject).filter(({ calledFor }) => !calledFor || offers.some(calledFor));
  const tableOf = (
    part: Offer[],
  ) => html`<div class="data grid" style="--column: ${Math.min(WIDTH.all / part.length, WIDTH.one)}%"><table>
    <thead><tr><th scope="col">${t('comparison.grid')}</th><th scope="col">${t('regression.subject')}</th>${part.map(({ name }) => html`<th scope="col">${name}</th>`)}</tr></thead>
    <tbody>${lines.map(
      ({ label, of, ofSubject, look }) =>
        html`<tr class="${look}"><th scope="row">${label}</th><td>${ofSubject}</td>${part.map((offer) => html`<td class="${look === 'words' && 'typed'}">${of(offer)}</td>`)}</tr>`,
    )}</tbody>
  </table></div>`;
  const [first, ...rest] = inEvenParts(offers, MOST_ABREAST).map(tableOf);
  const cautions = gridCautions(valuation, grid, locale).map(
    (caution) => html`<p class="flag">${caution}</p>`,
  );
  return [[first, cautions], ...rest, hint(t('evidence.gridHint'))];
}
