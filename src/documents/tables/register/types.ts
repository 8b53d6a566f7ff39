import type { Asset, UsageUnit } from '../../../core/fields/asset';
import type { TableChoices } from '../choices';
import type { AsideReason } from '../frame/types';
import type { ShownLine } from '../roles/outline';

/** The columns that the user can set. `lineCost` is the cost times the quantity, where the file has both. */
export const REGISTER_ROLES = [
  'description',
  'tag',
  'class',
  'quantity',
  'cost',
  'acquisitionDate',
  'location',
  'yearMade',
  'newValue',
  'bookValue',
  'brand',
  'model',
  'serial',
  'usefulLife',
  'condition',
  'usage',
  'lineCost',
  'currency',
] as const;
export type RegisterRole = (typeof REGISTER_ROLES)[number];

export const MONEY_ROLES = ['lineCost', 'cost', 'bookValue', 'newValue'] as const;

export type Places = Partial<Record<RegisterRole, number>>;

export interface RegisterChoices extends TableChoices<RegisterRole> {
  /** What a sign such as "pesos" stands for, where it cannot be the project's currency. */
  currency?: string;
}

/** What a line says of its asset. Null is a blank, and a value is absent where the file has no column for it. */
export interface LineValues {
  title: string;
  tag?: string;
  class?: string;
  brand?: string;
  model?: string;
  serial?: string;
  location?: string;
  quantity?: number | null;
  /** Of one unit. */
  cost?: Amount | null;
  newValue?: Amount | null;
  /** Of the whole line. */
  bookValue?: number | null;
  acquisitionDate?: string | null;
  yearMade?: number | null;
  usefulLife?: number | null;
  condition?: Asset['condition'];
  usage?: [value: number, unit: UsageUnit] | null;
}

/** A null currency is the project's. */
export type Amount = [value: number, currency: string | null];

export type LineFlag =
  'noCost' | 'noDate' | 'futureDate' | 'surplusCells' | 'mayBeWrapped' | 'repeatedLine' | 'repeatedTag';

export interface RegisterRow extends ShownLine {
  values: LineValues;
  /** The filled cells that gave no value, with what they say. */
  unread: [role: RegisterRole, text: string][];
  flags: LineFlag[];
  isLeftOut: boolean;
}

export type NoAssetReason = AsideReason | 'pageHeader' | 'signature' | 'wrapped' | 'noDescription';
