import { PickList } from '../../components/fields/choices';
import { NumberEntry } from '../../components/fields/NumberEntry';
import { useFields } from '../../components/fields/useFields';
import { LinkButton } from '../../components/layout/buttons';
import { Pair } from '../../components/layout/Columns';
import { Panel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { actualAge } from '../../core/age';
import { CONDITIONS, isCurveMethod, type MethodId } from '../../core/choices';
import { withFields } from '../../core/edits';
import { curveOfMethod, usesCondition, usesSalvage } from '../../core/methods/depreciate';
import { depreciationSchema } from '../../core/schemas';
import type { Valuation } from '../../core/valuation';
import { capitalised, describeRange } from '../../locales/describeReason';
import { conditionAsUsed, conditionName } from '../../locales/names';

/** The figures that are typed once and shared by every depreciating method. */
export function SharedInputsPanel({ method, valuation }: { method: MethodId; valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const edit = useEdit();
  const { replacementValue, effectiveAgeYears, salvagePercent, params, currency } = valuation;
  const { usefulLifeYears, condition } = valuation.asset;
  const form = useFields({
    values: { replacementValue, effectiveAgeYears, usefulLifeYears, condition, salvagePercent },
    schema: depreciationSchema,
    order: ['replacementValue', 'effectiveAgeYears', 'usefulLifeYears', 'salvagePercent'],
    write: (changes) => edit((open) => withFields(open, changes)),
  });

  const age = actualAge(valuation);
  const realAge = typeof age === 'number' ? age : null;
  const isEffective = effectiveAgeYears !== null;
  const curve = curveOfMethod(method, params);
  const unusedHint = (isUsed: boolean) =>
    isUsed ? undefined : t('methods.notUsed', { method: t(`method.${curve!}`) });
  const conditionHint =
    curve &&
    (unusedHint(usesCondition(curve, params)) ?? (condition && conditionAsUsed(condition, curve, locale)));

  return (
    <Panel icon="link-variant" title={t('methods.inputs')} aside={t('methods.shared')}>
      {isCurveMethod(method) && (
        <NumberEntry
          {...form.figure('replacementValue')}
          isRequired
          currency={currency}
          autoFocus={replacementValue === null}
        />
      )}
      <Pair least={120}>
        <NumberEntry
          {...form.figure('effectiveAgeYears')}
          label={t(isEffective ? 'field.effectiveAgeYears' : 'field.ageYears')}
          fallback={realAge}
          unit={t('unit.years')}
          hint={
            isEffective && realAge !== null
              ? t('methods.actualAge', { age: print.asRead(realAge) })
              : undefined
          }
        />
        <NumberEntry {...form.figure('usefulLifeYears')} isRequired unit={t('unit.years')} />
      </Pair>
      {isEffective && (
        <LinkButton
          icon="restore"
          label={t('methods.resetAge')}
          onPress={() => form.choice('effectiveAgeYears').onChange(null)}
        />
      )}
      <Pair>
        <PickList
          {...form.choice('condition')}
          label={t('methods.condition')}
          options={CONDITIONS}
          nameOf={(grade) => conditionName(grade, locale)}
          hintOf={(grade) => t(`conditionHint.${grade}`)}
          hint={conditionHint ?? undefined}
        />
        <NumberEntry
          {...form.figure('salvagePercent')}
          unit="%"
          hint={
            (curve && unusedHint(usesSalvage(curve))) ?? capitalised(describeRange('salvagePercent', locale))
          }
        />
      </Pair>
    </Panel>
  );
}
