import type { Figure, FigureRule } from '../core/fields/field';
import { isYearForAge, kindOf } from '../core/fields/rules';
import type { Locale } from './locale';
import { inYears } from './names';
import { otherCurrencyIn, readingsOf } from './readNumber';

interface Setting {
  valuationYear: number;
  /** For a field that holds money. */
  currency?: string;
  canChangeCurrency?: boolean;
  unit?: string;
}

interface Question {
  text: string;
  /** What one tap would store. There are none when the figure has to be typed again. */
  offers: { label: string; value: number }[];
}

/** What to ask beside a figure that was understood but cannot be taken as it stands. */
export function askAbout(
  figure: Figure,
  field: FigureRule,
  { valuationYear, currency, canChangeCurrency, unit = '' }: Setting,
  locale: Locale,
): Question | null {
  if (figure === null) return null;
  const { t, print } = locale;
  const isYear = (value: number) => isYearForAge(value, field);
  const isRead = typeof figure === 'number';

  const sign = !isRead && otherCurrencyIn(figure.typed, currency);
  if (sign) {
    const message = canChangeCurrency ? 'beneath.whichCurrency' : 'beneath.otherCurrency';
    return { text: t(message, { sign, currency: currency! }), offers: [] };
  }

  // An earlier release may have stored a year as an age.
  const readings = isRead ? [figure].filter(isYear) : readingsOf(figure, field);
  if (readings.length === 0) return null;

  const offers = readings.flatMap((value) => {
    if (!isYear(value)) return { label: `${print.editable(value, kindOf(field))} ${unit}`.trim(), value };
    const years = valuationYear - value;
    if (years < 0 || !Number.isInteger(years)) return [];
    const age = t('unit.yearCount', inYears(years, locale));
    return { label: t('offer.madeIn', { year: String(value), age }), value: years };
  });
  if (offers.length === 0) return { text: t('beneath.notAge', { year: String(valuationYear) }), offers };
  return { text: t(readings.every(isYear) ? 'beneath.yearForAge' : 'form.whichReading'), offers };
}
