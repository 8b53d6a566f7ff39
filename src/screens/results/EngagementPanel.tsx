import { PickList } from '../../components/fields/choices';
import { DayEntry } from '../../components/fields/DayEntry';
import { TextEntry } from '../../components/fields/TextEntry';
import { useFields } from '../../components/fields/useFields';
import { FoldedPanel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { BASES_OF_VALUE } from '../../core/choices';
import { engagementSchema } from '../../core/schemas';
import type { Valuation } from '../../core/valuation';
import { presentMoment } from '../../services/device';

const LINES = ['reportNumber', 'client', 'owner', 'purpose'] as const;

/** What a signed report needs, and a class exercise does not. */
export function EngagementPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const edit = useEdit();
  const { reportNumber, client, owner, purpose, basisOfValue, inspectionDate, assumptions } = valuation;
  const form = useFields({
    values: { reportNumber, client, owner, purpose, basisOfValue, inspectionDate, assumptions },
    schema: engagementSchema(presentMoment().today),
    order: [...LINES, 'assumptions'],
    write: (changes) => edit((open) => ({ ...open, ...changes })),
  });
  const inspected = form.day('inspectionDate');
  return (
    <FoldedPanel icon="file-sign" title={t('results.reportDetails')} aside={t('form.optional')}>
      {LINES.map((name) => (
        <TextEntry key={name} {...form.text(name)} label={t(`field.${name}`)} />
      ))}
      <PickList
        {...form.choice('basisOfValue')}
        label={t('field.basisOfValue')}
        options={[null, ...BASES_OF_VALUE]}
        nameOf={(basis) => t(basis ? `basis.${basis}` : 'results.noBasis')}
      />
      <DayEntry {...inspected} label={t('field.inspectionDate')} onClear={() => inspected.onChange(null)} />
      <TextEntry {...form.text('assumptions')} label={t('field.assumptions')} isLong />
    </FoldedPanel>
  );
}
