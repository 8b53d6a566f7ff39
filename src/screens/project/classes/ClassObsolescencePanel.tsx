import { OBSOLESCENCE_FIELDS, ObsolescenceCard } from '../../../components/fields/ObsolescenceCard';
import { curveOfClass } from '../../../core/projects/project';
import { useClassFields, type ClassProps } from './useClassFields';

export function ClassObsolescencePanel(of: ClassProps) {
  const { form, hintFor } = useClassFields(of, OBSOLESCENCE_FIELDS);
  return <ObsolescenceCard form={form} curve={curveOfClass(of.assetClass)} hintFor={hintFor} />;
}
