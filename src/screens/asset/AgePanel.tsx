import { DayEntry } from '../../components/fields/DayEntry';
import { NumberEntry } from '../../components/fields/NumberEntry';
import { Pair } from '../../components/layout/Columns';
import { Panel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import { actualAge, remainingLife } from '../../core/age';
import type { Valuation } from '../../core/valuation';
import { inYears } from '../../locales/names';
import { UnitChoice } from './UnitChoice';
import type { AssetForm } from './useAssetForm';

export function AgePanel({ form, valuation }: { form: AssetForm; valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const age = actualAge(valuation);
  const left = remainingLife(valuation);
  const ageHint = typeof age === 'number' ? t('asset.yearsOld', inYears(age, locale)) : undefined;
  const lifeHint =
    left === null ? undefined : t(left > 0 ? 'asset.yearsLeft' : 'asset.noYearsLeft', inYears(left, locale));
  const { effectiveAgeYears } = valuation;
  const effectiveHint =
    typeof effectiveAgeYears === 'number' && t('asset.effectiveAge', inYears(effectiveAgeYears, locale));
  const acquired = form.day('acquisitionDate');
  return (
    <Panel icon="timer-sand" title={t('asset.ageAndUse')}>
      <Pair>
        <NumberEntry
          {...form.figure('yearMade')}
          isRequired
          hint={[ageHint, effectiveHint].filter(Boolean).join('; ')}
        />
        <NumberEntry {...form.figure('usefulLifeYears')} isRequired unit={t('unit.years')} hint={lifeHint} />
      </Pair>
      <Pair>
        <NumberEntry {...form.figure('usageValue')} />
        <UnitChoice unit={valuation.asset.usageUnit} hasComparables={valuation.comparables.length > 0} />
      </Pair>
      <DayEntry {...acquired} label={t('field.acquisitionDate')} onClear={() => acquired.onChange(null)} />
    </Panel>
  );
}
