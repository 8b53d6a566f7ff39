import { FieldEntry } from '../../components/fields/FieldEntry';
import { useValuationFields } from '../../components/fields/useFields';
import { FoldedPanel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { ENGAGEMENT_FIELDS, type Valuation } from '../../core/valuation';

const FIELDS = Object.values(ENGAGEMENT_FIELDS);

/** What a signed report needs, and a class exercise does not. */
export function EngagementPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const form = useValuationFields(valuation, FIELDS);
  return (
    <FoldedPanel icon="file-sign" title={t('results.reportDetails')} aside={t('form.optional')}>
      {FIELDS.map((field) => (
        <FieldEntry key={field.name} {...form.wire(field)} />
      ))}
    </FoldedPanel>
  );
}
