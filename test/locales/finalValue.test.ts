import { appraise } from '../../src/core/appraise';
import { finalAmountText, finalValueText } from '../../src/locales/describeOutcome';
import { amountInWords } from '../../src/locales/words';
import { english, pickupWith } from '../support/cases';

test.each([
  [1234.5678, 'auto', 1234.57, 'MXN 1,234.57', 'One thousand two hundred thirty-four 57/100 MXN'],
  [1.005, 'auto', 1.01, 'MXN 1.01', 'One 01/100 MXN'],
  [999.999, 'auto', 1000, 'MXN 1,000', 'One thousand 00/100 MXN'],
  [20.5, 'auto', 20.5, 'MXN 20.50', 'Twenty 50/100 MXN'],
  [4000, 'none', 4000, 'MXN 4,000.00', 'Four thousand 00/100 MXN'],
])('an adopted %d with rounding %s is %d in figures and words', (value, roundingMode, final, text, words) => {
  const valuation = pickupWith({
    roundingMode,
    adopted: { value, reason: 'An offer', calculatedValue: null },
  });
  const { finalValue, calculated } = appraise(valuation);
  expect(finalValue).toBe(final);
  expect(finalValueText(valuation, appraise(valuation), english)).toBe(text);
  expect(amountInWords(finalValue, 'MXN', 'en')).toBe(words);

  const storedAsTyped = { finalValue: value, roundingStep: calculated.step, currency: 'MXN' };
  expect(finalAmountText(storedAsTyped, english)).toBe(text);
});
