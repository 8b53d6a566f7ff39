import { ASSET_FIELDS } from '../../core/fields/asset';
import { fieldsOf, id, line, longText, result, type Fields } from '../../core/fields/field';
import { PROJECT_SUMMARY_FIELDS } from '../../documents/exchange/projectRecord';
import { RECORD_FIELDS } from '../../documents/exchange/record';
import { sqlTable } from './table';

const { methodInputs, comparables, costLines, photos, ...OWN_COLUMNS } = RECORD_FIELDS;
const LISTING_KEYS = fieldsOf('listing', { dateKey: line(), nameKey: line(), searchText: longText() });
const PLACING = fieldsOf('row', { valuationId: id(), order: { ...result(), blank: 0 } });
const { valuationId } = PLACING;

const orderedTable = <Of extends Fields>({ key, fields }: { key: string; fields: Of }) =>
  sqlTable(key, ['valuationId', 'order'], { ...PLACING, ...fields });

export const TABLES = {
  projects: sqlTable('projects', ['id'], PROJECT_SUMMARY_FIELDS, LISTING_KEYS),
  valuations: sqlTable('valuations', ['id'], OWN_COLUMNS, LISTING_KEYS),
  assets: sqlTable('assets', ['valuationId'], { valuationId, ...ASSET_FIELDS }),
  methodInputs: sqlTable('methodInputs', ['valuationId', 'method'], { valuationId, ...methodInputs.fields }),
  photos: orderedTable(photos),
  comparables: orderedTable(comparables),
  costLines: orderedTable(costLines),
};
