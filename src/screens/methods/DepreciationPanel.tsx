import { View } from 'react-native';
import { FieldRemark } from '../../components/fields/Labelled';
import { useFields } from '../../components/fields/useFields';
import { layouts } from '../../components/layout/layouts';
import { ChipButton } from '../../components/layout/buttons';
import { Panel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { DEPRECIATIONS } from '../../core/choices';
import { withParams } from '../../core/edits';
import { curveFor } from '../../core/methods/depreciate';
import { depreciationChoiceSchema } from '../../core/schemas';
import type { MethodParams } from '../../core/valuation';

/** What Direct Cost or Indexation depreciates by. There is no default. */
export function DepreciationPanel({
  method,
  params,
}: {
  method: 'directCost' | 'indexation';
  params: MethodParams;
}) {
  const { t } = useLocale();
  const edit = useEdit();
  const { ref, value, error, onChange } = useFields({
    values: { depreciation: params[method].depreciation },
    schema: depreciationChoiceSchema,
    order: [],
    write: (changes) => edit((open) => withParams(open, method, changes)),
  }).choice('depreciation');
  return (
    <Panel icon="trending-down" title={t('field.depreciation')}>
      <View
        ref={ref}
        collapsable={false}
        role="radiogroup"
        aria-label={t('field.depreciation')}
        style={layouts.wrap}
      >
        {DEPRECIATIONS.map((depreciation) => (
          <ChipButton
            key={depreciation}
            label={t(`method.${curveFor(depreciation, params)}`)}
            isOn={depreciation === value}
            onPress={() => onChange(depreciation)}
          />
        ))}
      </View>
      <FieldRemark hint={t('methods.asSet')} error={error} />
    </Panel>
  );
}
