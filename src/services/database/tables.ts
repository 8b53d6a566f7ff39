import type { Asset, AssetPhoto, Comparable, CostLine } from '../../core/valuation';
import type { MethodInput, ValuationRecord } from '../../documents/exchange/record';
import type { ListingKeys } from './listing';
import { sqlTable } from './table';

export type Owned<Row> = Row & { valuationId: string };
export type Ordered<Row> = Owned<Row> & { order: number };

type ValuationRow = Omit<ValuationRecord, 'asset' | 'methodInputs' | 'comparables' | 'costLines' | 'photos'> &
  ListingKeys;

const ORDERED = { valuationId: 'plain', order: 'plain', id: 'plain' } as const;

export const TABLES = {
  valuations: sqlTable<ValuationRow>('valuations', ['id'], {
    id: 'plain',
    title: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
    status: 'plain',
    wasComplete: 'flag',
    signer: 'json',
    currency: 'plain',
    valuationDate: 'plain',
    roundingMode: 'plain',
    replacementValue: 'figure',
    salvagePercent: 'figure',
    effectiveAgeYears: 'figure',
    selectedMethods: 'json',
    manualOverride: 'flag',
    includedInAverage: 'json',
    recommendedAverage: 'plain',
    finalValue: 'plain',
    roundingStep: 'plain',
    dateKey: 'plain',
    nameKey: 'plain',
    searchText: 'plain',
    reportNumber: 'plain',
    client: 'plain',
    owner: 'plain',
    purpose: 'plain',
    basisOfValue: 'plain',
    inspectionDate: 'plain',
    adopted: 'json',
    assumptions: 'plain',
    disclaimer: 'plain',
  }),
  assets: sqlTable<Owned<Asset>>('assets', ['valuationId'], {
    valuationId: 'plain',
    type: 'plain',
    brand: 'plain',
    model: 'plain',
    serial: 'plain',
    yearMade: 'figure',
    acquisitionDate: 'plain',
    usageValue: 'figure',
    usageUnit: 'plain',
    usefulLifeYears: 'figure',
    condition: 'plain',
    location: 'plain',
    details: 'json',
    notes: 'plain',
  }),
  methodInputs: sqlTable<Owned<MethodInput>>('methodInputs', ['valuationId', 'method'], {
    valuationId: 'plain',
    method: 'plain',
    params: 'json',
    result: 'plain',
    resultError: 'plain',
  }),
  photos: sqlTable<Ordered<AssetPhoto>>('photos', ['valuationId', 'order'], {
    ...ORDERED,
    localUri: 'plain',
    caption: 'plain',
  }),
  comparables: sqlTable<Ordered<Comparable>>('comparables', ['valuationId', 'order'], {
    ...ORDERED,
    price: 'figure',
    ageYears: 'figure',
    usage: 'figure',
    extraVar: 'figure',
    description: 'plain',
  }),
  costLines: sqlTable<Ordered<CostLine>>('costLines', ['valuationId', 'order'], {
    ...ORDERED,
    label: 'plain',
    amount: 'figure',
  }),
};
