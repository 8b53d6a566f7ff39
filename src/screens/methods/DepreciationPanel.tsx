import { View } from 'react-native';
import { FieldRemark } from '../../components/fields/Labelled';
import { ResetLink } from '../../components/fields/ResetLink';
import { useValuationFields } from '../../components/fields/useFields';
import { ChipButton, layouts, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { Field } from '../../core/fields/field';
import { curveFor, DEPRECIATIONS, type Depreciation } from '../../core/methods/curves';
import type { Valuation } from '../../core/valuation';

/** What a method depreciates by. */
export function DepreciationPanel({ field, valuation }: { field: Field; valuation: Valuation }) {
  const { t } = useLocale();
  const { ref, label, value, error, inherited, onChange } = useValuationFields(valuation, [field]).wire(
    field,
  );
  const nameOf = (option: unknown) => t(`method.${curveFor(option as Depreciation, valuation.params)}`);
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
            label={nameOf(depreciation)}
            isOn={depreciation === value}
            onPress={() => onChange(depreciation)}
          />
        ))}
      </View>
      {inherited?.isFollowed && <FieldRemark hint={t(`inherited.from.${inherited.from}`)} />}
      <FieldRemark hint={t('methods.asSet')} error={error} />
      {inherited && <ResetLink {...{ field, label, inherited, nameOf }} />}
    </Panel>
  );
}
