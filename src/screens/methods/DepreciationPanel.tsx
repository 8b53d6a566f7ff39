import { View } from 'react-native';
import { FieldRemark } from '../../components/fields/Labelled';
import { useValuationFields } from '../../components/fields/useFields';
import { ChipButton, layouts, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { Field } from '../../core/fields/field';
import { curveFor, DEPRECIATIONS } from '../../core/methods/curves';
import type { Valuation } from '../../core/valuation';

/** What a method depreciates by. */
export function DepreciationPanel({ field, valuation }: { field: Field; valuation: Valuation }) {
  const { t } = useLocale();
  const { ref, value, error, onChange } = useValuationFields(valuation, [field]).wire(field);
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
            label={t(`method.${curveFor(depreciation, valuation.params)}`)}
            isOn={depreciation === value}
            onPress={() => onChange(depreciation)}
          />
        ))}
      </View>
      <FieldRemark hint={t('methods.asSet')} error={error} />
    </Panel>
  );
}
