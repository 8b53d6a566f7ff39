import { FieldEntry } from '../../components/fields/FieldEntry';
import { FoldedSources } from '../../components/fields/FoldedSources';
import { NEW_VALUE_SOURCES, SHARED_INPUTS } from '../../components/fields/forms';
import { LifeEntries } from '../../components/fields/LifeEntries';
import { useValuationFields } from '../../components/fields/useFields';
import { LinkButton, Pair, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { actualAge } from '../../core/age';
import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Field } from '../../core/fields/field';
import { usesField } from '../../core/formulas/working';
import { METHODS, type MethodId } from '../../core/methods';
import { VALUATION_FIELDS, type Valuation } from '../../core/valuation';
import { optionAsUsed } from '../../locales/describeField';
import { capitalised, describeRange } from '../../locales/describeReason';

/** The figures that are typed once and shared by every depreciating method. */
export function SharedInputsPanel({ method, valuation }: { method: MethodId; valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const { replacementValue, effectiveAgeYears, asset } = valuation;
  const form = useValuationFields(valuation, SHARED_INPUTS);

  const age = actualAge(valuation);
  const realAge = typeof age === 'number' ? age : null;
  const isEffective = effectiveAgeYears !== null;
  const { condition } = ASSET_FIELDS;
  const { salvagePercent } = VALUATION_FIELDS;
  const way = METHODS[method].depreciationIn!(valuation);
  const unusedHint = (field: Field) =>
    way && !usesField(way.working, field, valuation)
      ? t('methods.notUsed', { method: t(`method.${way.curve}`) })
      : null;

  return (
    <Panel icon="link-variant" title={t('methods.inputs')} aside={t('methods.shared')}>
      {METHODS[method].group === 'depreciation' && (
        <>
          <FieldEntry
            {...form.wire(VALUATION_FIELDS.replacementValue)}
            autoFocus={replacementValue === null}
          />
          <FoldedSources title={t('sourcesOf.amount')} form={form} fields={NEW_VALUE_SOURCES} />
        </>
      )}
      <FieldEntry
        {...form.wire(VALUATION_FIELDS.effectiveAgeYears)}
        label={t(isEffective ? 'field.effectiveAgeYears' : 'field.ageYears')}
        fallback={realAge}
        hint={
          isEffective && realAge !== null ? t('methods.actualAge', { age: print.asRead(realAge) }) : undefined
        }
      />
      {isEffective && (
        <LinkButton
          icon="restore"
          label={t('methods.resetAge')}
          onPress={() => form.wire(VALUATION_FIELDS.effectiveAgeYears).onChange(null)}
        />
      )}
      <LifeEntries form={form} valuation={valuation} />
      <Pair>
        <FieldEntry
          {...form.wire(condition)}
          isRequired={false}
          label={t('methods.condition')}
          hint={
            unusedHint(condition) ??
            optionAsUsed(condition, asset.condition, way?.working, locale) ??
            undefined
          }
        />
        <FieldEntry
          {...form.wire(salvagePercent)}
          isRequired={false}
          hint={unusedHint(salvagePercent) ?? capitalised(describeRange(salvagePercent, locale))}
        />
      </Pair>
    </Panel>
  );
}
