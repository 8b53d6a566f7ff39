import { View } from 'react-native';
import { Segments } from '../../../components/fields/choices';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { Labelled } from '../../../components/fields/Labelled';
import { ChipButton, layouts } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { blankOf } from '../../../core/fields/field';
import { CURVES, DEPRECIATIONS, NAMESAKES } from '../../../core/methods/curves';
import { CLASS_FIELDS, CURVE_PARAM_FIELDS, curveOfClass } from '../../../core/projects/project';
import { useProjectFields } from '../useProjectFields';
import type { ClassFields, ClassProps } from './useClassFields';

const NO_PARAMS = blankOf(CURVE_PARAM_FIELDS);

/** What a class depreciates by: the method, its standard or published formula, and that curve's own inputs. */
export function CurveEntries({ project, assetClass, form, change, hintFor }: ClassProps & ClassFields) {
  const { t } = useLocale();
  const params = assetClass.depreciationParams ?? NO_PARAMS;
  const paramForm = useProjectFields(project, CURVE_PARAM_FIELDS, params, (changes) =>
    change({ depreciationParams: { ...params, ...changes } }),
  );
  const { ref, label, value, error, onChange } = form.wire(CLASS_FIELDS.depreciation);
  const curveId = curveOfClass(assetClass);
  const namesake = value && value in NAMESAKES && t(`method.${NAMESAKES[value as keyof typeof NAMESAKES]}`);
  const inputs = Object.values(CURVE_PARAM_FIELDS).filter(
    ({ key }) => curveId && key in CURVES[curveId].fields,
  );
  return (
    <>
      <Labelled isRequired label={label} error={error} hint={hintFor('depreciation')}>
        <View ref={ref} collapsable={false} role="radiogroup" aria-label={label} style={layouts.wrap}>
          {DEPRECIATIONS.map((option) => (
            <ChipButton
              key={option}
              label={t(`method.${option === value ? curveId! : option}`)}
              isOn={option === value}
              onPress={() => onChange(option)}
            />
          ))}
        </View>
      </Labelled>
      {namesake ? (
        <FieldEntry
          {...paramForm.wire(CURVE_PARAM_FIELDS.formula)}
          as={Segments}
          label={t('methods.version')}
          nameOf={(version) => (version === 'published' ? namesake : t('methods.standardFormula'))}
        />
      ) : null}
      {inputs.map((field) => (
        <FieldEntry key={field.key} {...paramForm.wire(field)} />
      ))}
    </>
  );
}
