import { MEMBER_SHEET, rateFormOf } from '../../../components/fields/forms';
import { useStack } from '../../../context/routes';
import type { AssetLine } from '../../../core/projects/assetLine';
import { remedyFor, type Remedy } from '../../../core/projects/remedy';
import type { Reason } from '../../../core/reasons';

/** Leads from an asset's screens to whatever would give its line a value. */
export function useGoToRemedy() {
  const stack = useStack();

  function goToOwn({ own: { id }, source }: AssetLine, { method, field, row }: Remedy & { at: 'asset' }) {
    const sought = { id, field: field?.name, row };
    // A straight line has no screen, and every depreciating method shows the same inputs.
    const shownBy = method ?? (source === 'newValue' && 'directCost');
    if (MEMBER_SHEET.some(({ name }) => name === field?.name)) stack.navigate('Asset', sought, { pop: true });
    else if (shownBy) stack.navigate('Method', { ...sought, method: shownBy });
    else stack.navigate('Results', sought);
  }

  return (line: AssetLine, reason: Reason): void => {
    const id = line.own.projectId!;
    const remedy = remedyFor(line, reason);
    if (remedy.at === 'asset') goToOwn(line, remedy);
    else if (remedy.at === 'rate')
      stack.navigate('ProjectIndices', { id, field: rateFormOf(remedy.currency).rate.name });
    else if (remedy.at === 'class')
      stack.navigate('ProjectClass', { id, classId: remedy.classId, field: remedy.field.name });
    else stack.navigate('ProjectSeries', { id, seriesId: remedy.seriesId, field: remedy.field?.name });
  };
}
