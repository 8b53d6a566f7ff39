import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FoldedPanel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { CLASS_FIELDS } from '../../../core/projects/project';
import type { Totals } from '../../../core/projects/totals';
import { describeCounts } from '../../../locales/describeProject';
import { useClassFields, type ClassProps } from './useClassFields';

const { name } = CLASS_FIELDS;

export function NamePanel({ totals, ...of }: ClassProps & { totals: Totals }) {
  const locale = useLocale();
  const { form } = useClassFields(of, { name });
  return (
    <FoldedPanel
      icon="shape-outline"
      title={locale.t('field.classId')}
      aside={describeCounts(totals, locale)}
      startsOpen={of.assetClass.name.trim() === ''}
    >
      <FieldEntry {...form.wire(name)} />
    </FoldedPanel>
  );
}
