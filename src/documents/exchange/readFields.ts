import { firstDayOf } from '../../core/days';
import type { Field, Fields, Values } from '../../core/fields/field';
import { isWithinLimit } from '../../core/fields/rules';
import { LIMITS } from '../../core/limits';
import { notAnExport } from './format';
import { isLogo } from './pictures';

/** What every file has had since format 1, by holder. Any other field may be absent, and is then blank. */
const ALWAYS_THERE: Record<string, string> = {
  valuation: `id title createdAt updatedAt status currency disclaimer valuationDate roundingMode replacementValue
    salvagePercent effectiveAgeYears selectedMethods manualOverride includedInAverage comparables costLines
    photos methodInputs`,
  asset: `type brand model serial yearMade acquisitionDate usageValue usageUnit usefulLifeYears condition location
    notes`,
  adopted: 'value reason',
  details: 'id label value',
  comparables: 'id price ageYears usage',
  costLines: 'id label amount',
  photos: 'id caption order',
  methodInputs: 'method',
  project: 'id title createdAt updatedAt status currency valuationDate roundingMode',
  changes: 'of stamp',
  splitInto: 'id',
  deletedAssets: 'id',
  classes: 'id',
  indexSeries: 'id',
  points: 'period value',
  exchangeRates: 'currency',
  settings:
    'appraiserName appraiserTitle firm licenceNumber paperSize language decimalSep currency roundingMode',
};

const REQUIRED = new Set(
  Object.entries(ALWAYS_THERE).flatMap(([holder, keys]) =>
    keys.split(/\s+/).map((key) => `${holder}.${key}`),
  ),
);

/** Engines roll 30 February over into March, so a day must come back as itself. */
const isDay = (text: string) =>
  !Number.isNaN(Date.parse(text)) && new Date(text).toISOString().slice(0, 10) === text;

/** Spelt out, since Hermes parses an hour of 25 that a browser refuses. */
const TIME = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):?[0-5]\d)?$/;

const TEXT_FORMS: Partial<Record<Field['kind'], (text: string) => boolean>> = {
  id: (text) => /^[A-Za-z0-9][\w-]{0,63}$/.test(text),
  instant: (text) => isDay(text.slice(0, 10)) && TIME.test(text.slice(10)),
  day: isDay,
  currency: (text) => /^[A-Z]{0,3}$/.test(text),
};

export function demand(isGood: unknown, place: string): asserts isGood {
  if (!isGood) throw notAnExport('badField', place);
}

function checkLimit(isPast: boolean, place: string, limit: number): void {
  if (isPast) throw notAnExport('pastLimit', place, limit);
}

export function readText(value: unknown, place: string, limit: number): string {
  demand(typeof value === 'string', place);
  checkLimit(value.length > limit, place, limit);
  return value;
}

const hasNoRepeats = (keys: unknown[]) => new Set(keys).size === keys.length;

function readValue(field: Field, value: unknown, place: string): unknown {
  switch (field.kind) {
    case 'line':
      return readText(value, place, LIMITS.lineLength);
    case 'longText':
      return readText(value, place, LIMITS.longTextLength);
    case 'picture':
      demand(isLogo(readText(value, place, LIMITS.logoLength)), place);
      return value;
    case 'figure':
      if (typeof value !== 'number')
        return { typed: readText((value as { typed?: unknown }).typed, place, LIMITS.figureLength) };
      checkLimit(!isWithinLimit(value), place, LIMITS.amount);
      return value;
    case 'group':
      return readFields(field.fields, value, place);
    case 'rows': {
      demand(Array.isArray(value), place);
      checkLimit(value.length > field.limit, place, field.limit);
      const list = value.map((row, i) => readFields(field.fields, row, `${place}[${i}]`));
      // A row's first field is its key, but a history has a row for each time that a field was edited.
      demand(field.key === 'changes' || hasNoRepeats(list.map((row) => Object.values(row)[0])), place);
      return list;
    }
    case 'choice':
    case 'choices': {
      const picked = field.kind === 'choice' ? [value] : value;
      demand(
        Array.isArray(picked) && hasNoRepeats(picked) && picked.every((one) => field.options.includes(one)),
        place,
      );
      return value;
    }
    case 'flag':
    case 'result':
      demand(typeof value === (field.kind === 'flag' ? 'boolean' : 'number'), place);
      return value;
    default:
      demand(
        typeof value === 'string' && TEXT_FORMS[field.kind]!(field.isPartial ? firstDayOf(value) : value),
        place,
      );
      return value;
  }
}

/** Most of a record is empty texts and lists, which need no checking. */
const isEmptyFor = ({ kind, blank }: Field, value: unknown) =>
  value === ''
    ? blank === '' && (kind === 'line' || kind === 'longText')
    : value !== null && Array.isArray(value) && value.length === 0 && Array.isArray(blank);

/**
 * A record's declared fields, checked for type, choice, id and limit. Ranges are not checked: a draft may
 * hold a figure that is out of range. `place` says where in the file it is.
 */
export function readFields<Of extends Fields>(fields: Of, data: unknown, place: string): Values<Of> {
  demand(typeof data === 'object' && data !== null && !Array.isArray(data), place);
  const values: Record<string, unknown> = {};
  for (const key in fields) {
    const field = fields[key]!;
    const value = (data as Record<string, unknown>)[key];
    if (isEmptyFor(field, value)) values[key] = field.blank;
    else if (value !== null && value !== undefined) values[key] = readValue(field, value, `${place}.${key}`);
    else if (value === null && (field.blank === null || field.kind === 'figure')) values[key] = null;
    else {
      demand(!REQUIRED.has(`${field.holder}.${key}`), `${place}.${key}`);
      values[key] = field.blank;
    }
  }
  return values as Values<Of>;
}
