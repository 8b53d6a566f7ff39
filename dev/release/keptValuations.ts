import { withAdopted, withAsset, withField } from '../../src/core/edits';
import type { Fields, Values } from '../../src/core/fields/field';
import { COMPARABLE_FIELDS, COST_LINE_FIELDS } from '../../src/core/fields/shared';
import { WORDING_FIELDS } from '../../src/core/fields/wording';
import { METHOD_IDS, METHODS } from '../../src/core/methods';
import type { Settings } from '../../src/core/settings';
import { VALUATION_FIELDS, WEIGHT_FIELDS, type Valuation } from '../../src/core/valuation';
import { upgradedFromFirst } from '../../src/documents/exchange/upgrade';
import { SAMPLE_APPRAISER, sampleValuation, signedValuation } from '../samples/valuations';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** A record with something in each of its blank texts and days. */
export function withTexts<Of extends Fields, Item extends Partial<Values<Of>>>(fields: Of, item: Item): Item {
  const filled: Record<string, unknown> = { ...item };
  for (const { key, kind } of Object.values(fields)) {
    if (kind === 'line') filled[key] ||= `Línea de ${key}`;
    if (kind === 'longText' && key !== 'asImported') filled[key] ||= `Texto de ${key}.\nSegunda línea 🚜`;
    if (kind === 'day' && key !== 'completedOn') filled[key] ||= '2026-10-01';
  }
  return filled as Item;
}

export const KEPT_SIGNER = { ...SAMPLE_APPRAISER, website: 'robles.example', logo: ONE_PIXEL_PNG };

export const KEPT_SETTINGS: Settings = {
  ...KEPT_SIGNER,
  language: 'es',
  decimalSep: ',',
  paperSize: 'a4',
  currency: 'COP',
  roundingMode: 'none',
  ...withTexts(WORDING_FIELDS, { validity: 'P90D' as const }),
};

export const DOLLAR = { currency: 'USD', rate: 18.4275, date: '2026-10-28', source: 'Tipo inventado' };

/** One with every judgement that an appraiser can make. */
function judgedMachine(): Valuation {
  const machine = sampleValuation(1, { comparables: 6 });
  const judged: Valuation = {
    ...withTexts(VALUATION_FIELDS, withAsset(machine, { usefulLifeSource: 'Tabla inventada' })),
    signer: KEPT_SIGNER,
    roundingMode: 'none',
    basisOfValue: 'orderlyLiquidation',
    orderlyPercent: 75,
    forcedPercent: 55,
    effectiveAgeYears: 6.5,
    functionalPercent: 5,
    economicPercent: 2.5,
    askingDiscountPercent: 8,
    replacementValue: 116_000,
    replacementCurrency: 'USD',
    exchangeRates: [DOLLAR],
    selectedMethods: [...METHOD_IDS],
    override: ['ross', 'helio'],
    costLines: machine.costLines.map((row, i) =>
      withTexts(COST_LINE_FIELDS, i === 0 ? { ...row, amount: 110_000, currency: 'USD' } : row),
    ),
    comparables: machine.comparables.map((row, i) =>
      withTexts(COMPARABLE_FIELDS, {
        ...row,
        extraVar: 80 + ((i * 7) % 20),
        ...(i === 0 && {
          price: 92_000,
          currency: 'USD',
          sold: true,
          condition: 3 as const,
          adjustmentPercent: -4,
        }),
      }),
    ),
    params: {
      ...machine.params,
      regression: {
        form: 'log',
        subjectAgeYears: 7,
        subjectUsage: 6000,
        subjectExtraVar: 93,
        extraVarName: 'Potencia',
      },
      mex: { formula: 'published', obsolescence: 0.3, conditionFactor: 0.15 },
      ross: { formula: 'published', heideckeState: 2.5 },
      mars: { formula: 'published', interestPercent: 8 },
      helio: { formula: 'published', maintenance: 0, workload: 15 },
      indexation: withTexts(METHODS.indexation.fields, {
        ...machine.params.indexation,
        historicalCost: 61_000,
        currency: 'USD',
        boughtUsed: true,
        conditionWhenBought: 3 as const,
      }),
      comparison: { depreciation: 'ross' },
    },
  };
  const weighted = withField(withAsset(judged, { acquisitionDate: '2021-05' }), WEIGHT_FIELDS.ross, 2);
  return withAdopted(weighted, { value: 1_111_111.5, reason: 'Oferta en firme' });
}

/** Between them and the kept project, these use every stored field. */
export function keptValuations(): Valuation[] {
  const unfinished = withAsset(sampleValuation(3, { comparables: 2 }), {
    yearMade: { typed: 'hacia 2010' },
    condition: null,
  });
  return [
    signedValuation({ comparables: 6, photos: 2 }),
    judgedMachine(),
    { ...unfinished, status: 'draft', replacementValue: { typed: '1.500' }, salvagePercent: 80 },
    upgradedFromFirst({ ...sampleValuation(4), basisOfValue: 'forcedLiquidation', completedOn: null }),
  ];
}
