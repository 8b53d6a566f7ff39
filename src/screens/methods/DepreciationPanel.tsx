import { View } from 'react-native';
import { FieldRemark } from '../../components/fields/Labelled';
import { arrange } from '../../components/layout/arrange';
import { ChipButton } from '../../components/layout/buttons';
import { Panel } from '../../components/layout/Panel';
import { useLocale } from '../../context/preferences';
import { useEdit } from '../../context/workspace';
import { DEPRECIATIONS } from '../../core/choices';
import { withParams } from '../../core/edits';
import { curveFor } from '../../core/methods/depreciate';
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
  return (
    <Panel icon="trending-down" title={t('field.depreciation')}>
      <View role="radiogroup" aria-label={t('field.depreciation')} style={arrange.wrap}>
        {DEPRECIATIONS.map((depreciation) => (
          <ChipButton
            key={depreciation}
            label={t(`method.${curveFor(depreciation, params)}`)}
            isOn={depreciation === params[method].depreciation}
            onPress={() => edit((open) => withParams(open, method, { depreciation }))}
          />
        ))}
      </View>
      <FieldRemark hint={t('methods.asSet')} />
    </Panel>
  );
}
