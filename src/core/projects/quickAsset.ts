import { ASSET_FIELDS } from '../fields/asset';
import { blankOf } from '../fields/field';
import type { Moment } from '../lifecycle';
import { METHODS } from '../methods';
import { VALUATION_FIELDS, type Valuation } from '../valuation';
import { blankAsset } from './edits';
import { optional, withEntered } from './entries';
import type { ProjectRecord } from './project';

const { title, classId, tag, quantity, replacementValue, replacementCurrency } = VALUATION_FIELDS;
const { yearMade, condition } = ASSET_FIELDS;
const { historicalCost, currency } = METHODS.indexation.fields;

/** The few fields that let a class value an asset. Only its name is required. */
export const QUICK_FIELDS = {
  title,
  ...optional({ classId, tag, quantity, yearMade, condition, historicalCost, replacementValue }),
};

const WITH_CURRENCIES = { ...QUICK_FIELDS, currency, replacementCurrency };

export const BLANK_QUICK_ENTRY = blankOf(WITH_CURRENCIES);

export const quickAsset = (
  id: string,
  now: Moment,
  project: ProjectRecord,
  entry: typeof BLANK_QUICK_ENTRY,
): Valuation => withEntered(blankAsset(id, now, project), WITH_CURRENCIES, entry);
