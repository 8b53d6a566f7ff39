import { isForeign, rateEntry } from '../../core/exchangeRates';
import type { Field } from '../../core/fields/field';
import { COMPARABLE_FIELDS, COST_LINE_FIELDS, SHARED_FIELDS } from '../../core/fields/shared';
import { METHODS } from '../../core/methods';
import type { Method } from '../../core/methods/method';
import { labelOf } from '../../locales/describeField';
import type { Locale } from '../../locales/locale';
import { DASH } from '../../locales/printNumber';
import type { DocumentSubject } from '../facts';
import { dataTable, figureColumn, textColumn, type Markup } from './html';
import { rateText, statedValue } from './inputs';

type Valued = Pick<DocumentSubject, 'valuation' | 'appraisal' | 'locale'>;

interface Origin {
  source: string;
  date: string | null;
  currency?: string | null;
}

interface Cited extends Origin {
  name: string;
  figure: string;
}

const isCited = ({ source, date }: Origin) => source.trim() !== '' || date !== null;

/** The prices and indices behind the methods that have a value: those that stand alone, and those of each list. */
function figuresUsed(subject: Valued): { single: Cited[]; lists: Cited[][] } {
  const { valuation, appraisal, locale } = subject;
  const { t } = locale;
  const { fields } = METHODS.indexation;
  const { historicalSource, indexSource, indexDate, currency } = valuation.params.indexation;
  const usedBy = (isUser: (method: Method) => boolean, figures: () => Cited[]) =>
    appraisal.pool.some(({ method }) => isUser(METHODS[method])) ? figures() : [];
  const cited = (field: Field, origin: Origin, name = labelOf(field, locale)): Cited => ({
    ...origin,
    name,
    figure: statedValue(field, subject, origin),
  });

  const newValue = () => [
    cited(SHARED_FIELDS.replacementValue, {
      source: valuation.replacementSource,
      date: valuation.replacementDate,
      currency: valuation.replacementCurrency,
    }),
  ];
  const indexed = () =>
    [
      cited(fields.historicalCost, { source: historicalSource, date: null, currency }),
      cited(fields.acquisitionIndex, { source: indexSource, date: null }),
    ]
      .map((entry): Cited => ({ ...entry, date: isCited(entry) ? valuation.asset.acquisitionDate : null }))
      .concat(cited(fields.currentIndex, { source: indexSource, date: indexDate }));
  const prices = () =>
    valuation.comparables.map((row, i) =>
      cited(COMPARABLE_FIELDS.price, row, t('regression.row', { row: String(i + 1) })),
    );
  const costs = () =>
    valuation.costLines.map((row, i) =>
      cited(
        COST_LINE_FIELDS.amount,
        row,
        row.label.trim() ? row.label : t('costLines.row', { row: String(i + 1) }),
      ),
    );

  return {
    single: [
      ...usedBy(({ group }) => group === 'depreciation', newValue),
      ...usedBy((method) => method === METHODS.indexation, indexed),
    ],
    lists: [
      usedBy(({ rows }) => rows === SHARED_FIELDS.comparables, prices),
      usedBy(({ rows }) => rows === SHARED_FIELDS.costLines, costs),
    ],
  };
}

/**
 * The source and date of every rate, price and index that the value rests on. A list that cites nothing is left
 * out, and so is the whole table where nothing is cited or converted.
 */
export function sourceTables(subject: DocumentSubject): Markup[] {
  const { single, lists } = figuresUsed(subject);
  const rates = ratesCited(currenciesUsed(subject), subject);
  const figures = [single, ...lists.filter((list) => list.some(isCited))].flat();
  return rates.length === 0 && !figures.some(isCited)
    ? []
    : citedTables([...rates, ...figures], subject.locale);
}

/** The currency of each amount behind the methods that have a value. */
export function currenciesUsed(subject: Valued): (string | null)[] {
  const { single, lists } = figuresUsed(subject);
  return [single, ...lists].flat().map(({ currency = null }) => currency);
}

/** The rate of each foreign one of these currencies, once. */
export const ratesCited = (currencies: (string | null)[], subject: Omit<Valued, 'appraisal'>): Cited[] =>
  [...new Set(currencies)]
    .filter((currency) => isForeign(subject.valuation, currency))
    .map((currency) => ({
      ...rateEntry(subject.valuation, currency),
      name: subject.locale.t('field.rate'),
      figure: rateText(currency, subject),
    }));

export function citedTables(cited: Cited[], locale: Locale): Markup[] {
  const { t } = locale;
  return dataTable(
    [
      { heading: t('evidence.item'), kind: 'typed step' },
      figureColumn(t('evidence.figure')),
      textColumn(t('field.source')),
      figureColumn(t('field.sourceDate')),
    ],
    cited.map(({ name, figure, source, date }) => [
      name,
      figure,
      source.trim() ? source : DASH,
      date ? locale.shortDate(date) : DASH,
    ]),
  );
}
