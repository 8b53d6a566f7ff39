import { CLASS_FIELDS } from '../../../core/projects/project';
import { FoldedShares } from '../results/FoldedShares';
import { useClassFields, type ClassProps } from './useClassFields';

const { orderlyPercent, forcedPercent } = CLASS_FIELDS;

/** The class's liquidation percentages. A blank one follows the project's. */
export function ClassLiquidationPanel(of: ClassProps) {
  const { project, assetClass } = of;
  const { form, change, hintFor } = useClassFields(of, { orderlyPercent, forcedPercent });
  const entries = [orderlyPercent, forcedPercent].map((field) => {
    const { key } = field;
    const inherited = {
      from: 'project' as const,
      value: project[key],
      isFollowed: assetClass[key] === null,
      reset: () => change({ [key]: null }),
    };
    return {
      ...form.wire(field),
      ...(project[key] !== null && { inherited }),
      value: assetClass[key] ?? project[key],
      hint: hintFor(key),
    };
  });
  return <FoldedShares entries={entries} />;
}
