import { PickList } from '../../components/fields/choices';
import { DayEntry } from '../../components/fields/DayEntry';
import { NumberEntry } from '../../components/fields/NumberEntry';
import { Pair } from '../../components/layout/Columns';
import { Panel } from '../../components/layout/Panel';
import { useLocale } from '../../context/preferences';
import { actualAge, remainingLife } from '../../core/age';
import { USAGE_UNITS } from '../../core/choices';
import type { Valuation } from '../../core/valuation';
import { inYears } from '../../locales/names';
import type { AssetForm } from './useAssetForm';

export function AgePanel({ form, valuation }: { form: AssetForm; valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const age = actualAge(valuation);
  const left = remainingLife(valuation);
  const ageHint = typeof age === 'number' ? t('asset.yearsOld', inYears(age, locale)) : undefined;
  const lifeHint =
    left === null ? undefined : t(left > 0 ? 'asset.yearsLeft' : 'asset.noYearsLeft', inYears(left, locale));
  const acquired = form.choice('acquisitionDate');
  return (
    <Panel icon="timer-sand" title={t('asset.ageAndUse')}>
      <Pair>
        <NumberEntry {...form.figure('yearMade')} isRequired hint={ageHint} />
        <NumberEntry {...form.figure('usefulLifeYears')} isRequired unit={t('unit.years')} hint={lifeHint} />
      </Pair>
      <Pair>
        <NumberEntry {...form.figure('usageValue')} />
        <PickList
          {...form.choice('usageUnit')}
          label={t('field.usageUnit')}
          options={USAGE_UNITS}
          nameOf={(unit) => t(`unit.${unit}`)}
        />
      </Pair>
      <DayEntry {...acquired} label={t('field.acquisitionDate')} onClear={() => acquired.onChange(null)} />
    </Panel>
  );
}
