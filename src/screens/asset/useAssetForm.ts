import { useFields } from '../../components/fields/useFields';
import type { Reveal } from '../../components/layout/usePageScroll';
import { useEdit } from '../../context/workspace';
import { withFields } from '../../core/edits';
import { assetEntrySchema, assetSheetOf } from '../../core/schemas';
import type { Valuation } from '../../core/valuation';

export function useAssetForm(valuation: Valuation, reveal: Reveal) {
  const edit = useEdit();
  return useFields({
    values: assetSheetOf(valuation),
    schema: assetEntrySchema,
    reveal,
    order: [
      'brand',
      'model',
      'serial',
      'title',
      'yearMade',
      'usefulLifeYears',
      'usageValue',
      'location',
      'notes',
    ],
    write: (changes) => edit((open) => withFields(open, changes)),
  });
}

export type AssetForm = ReturnType<typeof useAssetForm>;
