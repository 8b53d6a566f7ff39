import { NumberEntry } from '../../components/fields/NumberEntry';
import { useFields } from '../../components/fields/useFields';
import { Pair } from '../../components/layout/Columns';
import { Panel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { withParams } from '../../core/edits';
import { indexationSchema } from '../../core/schemas';
import type { MethodParams } from '../../core/valuation';

export function IndexationPanel({
  params,
  currency,
}: {
  params: MethodParams['indexation'];
  currency: string;
}) {
  const { t } = useLocale();
  const edit = useEdit();
  const form = useFields({
    values: params,
    schema: indexationSchema,
    order: ['historicalCost', 'acquisitionIndex', 'currentIndex'],
    write: (changes) => edit((open) => withParams(open, 'indexation', changes)),
  });
  return (
    <Panel icon="chart-line" title={t('methods.indices')}>
      <NumberEntry
        {...form.figure('historicalCost')}
        isRequired
        currency={currency}
        hint={t('methods.historicalCostHint')}
        autoFocus={params.historicalCost === null}
      />
      <Pair least={170}>
        <NumberEntry {...form.figure('acquisitionIndex')} isRequired />
        <NumberEntry {...form.figure('currentIndex')} isRequired />
      </Pair>
    </Panel>
  );
}
