import { PickList, Segments } from '../../components/fields/choices';
import { NumberEntry } from '../../components/fields/NumberEntry';
import { useFields } from '../../components/fields/useFields';
import { FoldedPanel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { depreciationAge } from '../../core/age';
import {
  CAIRES_SCORES,
  FORMULA_CHOICES,
  HEIDECKE_STATES,
  OBSOLESCENCE_FACTORS,
  type CurveMethod,
} from '../../core/choices';
import { withParams } from '../../core/edits';
import { obsolescenceOf } from '../../core/methods/curves/mexicano';
import { heideckeStateOf } from '../../core/methods/curves/rossHeidecke';
import { curveFor, PUBLISHED_CURVES } from '../../core/methods/depreciate';
import { formulaSchema } from '../../core/schemas';
import type { Valuation } from '../../core/valuation';
import { heideckeName, maintenanceName, obsolescenceName, workloadName } from '../../locales/names';

/** The choice between a method's standard formula and its published namesake, with the latter's own inputs. */
export function FormulaPanel({ method, valuation }: { method: CurveMethod; valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const edit = useEdit();
  const { params, asset } = valuation;
  const { formula } = params[method];
  const form = useFields({
    values: { ...params.mex, ...params.ross, ...params.mars, ...params.helio, formula },
    schema: formulaSchema,
    order: ['interestPercent'],
    write: (changes) => edit((open) => withParams(open, method, changes)),
  });

  const curve = curveFor(method, params);
  const formulaName = (choice: typeof formula) =>
    choice === 'standard' ? t('methods.standardFormula') : t(`method.${PUBLISHED_CURVES[method]}`);
  const state = heideckeStateOf(params, asset.condition);
  const age = depreciationAge(valuation);

  return (
    <FoldedPanel
      icon="book-open-variant"
      title={t('field.formula')}
      aside={formulaName(formula)}
      startsOpen={formula === 'published'}
    >
      <Segments
        {...form.choice('formula')}
        label={t('methods.version')}
        options={FORMULA_CHOICES}
        nameOf={formulaName}
        hint={t('methods.formulaHint', { name: formulaName('published') })}
      />
      {curve === 'rossHeidecke' && (
        <PickList
          {...form.choice('heideckeState')}
          label={t('field.heideckeState')}
          options={[null, ...HEIDECKE_STATES]}
          nameOf={(option) => (option ? heideckeName(option, locale) : t('methods.followsCondition'))}
          hint={state && !params.ross.heideckeState ? heideckeName(state, locale) : undefined}
        />
      )}
      {curve === 'mexicano' && (
        <PickList
          {...form.choice('obsolescence')}
          label={t('field.obsolescence')}
          options={[null, ...OBSOLESCENCE_FACTORS]}
          nameOf={(option) => (option ? obsolescenceName(option, locale) : t('methods.followsAge'))}
          hint={
            typeof age === 'number' && !params.mex.obsolescence
              ? obsolescenceName(obsolescenceOf(params, age), locale)
              : undefined
          }
        />
      )}
      {curve === 'marstonAgg' && <NumberEntry {...form.figure('interestPercent')} isRequired unit="%" />}
      {curve === 'caires' && (
        <>
          <PickList
            {...form.choice('maintenance')}
            isRequired
            label={t('field.maintenance')}
            options={CAIRES_SCORES}
            nameOf={(score) => maintenanceName(score, locale)}
          />
          <PickList
            {...form.choice('workload')}
            isRequired
            label={t('field.workload')}
            options={CAIRES_SCORES}
            nameOf={(score) => workloadName(score, locale)}
          />
        </>
      )}
    </FoldedPanel>
  );
}
