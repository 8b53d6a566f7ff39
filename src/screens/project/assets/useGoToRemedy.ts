import { ASSET_SHEET, rateFormOf } from '../../../components/fields/forms';
import { useRouteId, useStack } from '../../../context/routes';
import type { AssetLine } from '../../../core/projects/assetLine';
import { remedyFor, type Remedy } from '../../../core/projects/remedy';

/** Leads to whatever would give a line its value: a rate, a series, its class or one of its own fields. */
export function useGoToRemedy() {
  const stack = useStack();
  const id = useRouteId();

  function goToOwn(assetId: string, { method, field, row }: Remedy & { at: 'asset' }) {
    const sought = { id: assetId, field: field?.name, row };
    if (field && ASSET_SHEET.includes(field)) stack.navigate('Asset', sought);
    else if (method) stack.navigate('Method', { ...sought, method });
    else stack.navigate('Results', sought);
  }

  return (line: AssetLine): void => {
    const remedy: Remedy = line.reason ? remedyFor(line, line.reason) : { at: 'asset' };
    switch (remedy.at) {
      case 'rate':
        return stack.navigate('ProjectIndices', { id, field: rateFormOf(remedy.currency).rate.name });
      case 'series':
        return stack.navigate('ProjectSeries', { id, seriesId: remedy.seriesId, field: remedy.field?.name });
      case 'class':
        return stack.navigate('ProjectClass', { id, classId: remedy.classId, field: remedy.field.name });
      case 'asset':
        return goToOwn(line.own.id, remedy);
    }
  };
}
