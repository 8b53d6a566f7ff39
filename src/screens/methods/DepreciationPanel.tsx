import { View } from 'react-native';
import { FieldRemark } from '../../components/fields/Labelled';
import { ResetLink } from '../../components/fields/ResetLink';
import { useValuationFields, type Form } from '../../components/fields/useFields';
import { ChipButton, layouts, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { Field } from '../../core/fields/field';
import { curveFor, DEPRECIATIONS, type Depreciation } from '../../core/methods/curves';
import type { Valuation } from '../../core/valuation';

function CurveChips({ wiring, params }: { wiring: ReturnType<Form['wire']>; params: Valuation['params'] }) {
  const { t } = useLocale();
  const { ref, field, label, value, error, inherited, onChange } = wiring;
  const nameOf = (option: unknown) => t(`method.${curveFor(option as Depreciation, params)}`);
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

/** What a method depreciates by. */
export function DepreciationPanel({ field, valuation }: { field: Field; valuation: Valuation }) {
  const form = useValuationFields(valuation, [field]);
  return <CurveChips wiring={form.wire(field)} params={valuation.params} />;
}
