import { useFields } from '../../components/fields/useFields';
import { useEdit } from '../../context/workspace';
import { withFields } from '../../core/edits';
import { assetSheetOf, assetSheetSchema } from '../../core/schemas';
import type { Valuation } from '../../core/valuation';

export function useAssetForm(valuation: Valuation) {
  const edit = useEdit();
  return useFields({
    values: assetSheetOf(valuation),
    schema: assetSheetSchema,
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
