import { FieldEntry } from '../../components/fields/FieldEntry';
import { LifeEntries } from '../../components/fields/LifeEntries';
import type { Form } from '../../components/fields/useFields';
import { Pair, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { actualAge } from '../../core/age';
import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Valuation } from '../../core/valuation';
import { inYears } from '../../locales/names';
import { UnitChoice } from './UnitChoice';

export function AgePanel({ form, valuation }: { form: Form; valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const age = actualAge(valuation);
  const ageHint = typeof age === 'number' ? t('asset.yearsOld', inYears(age, locale)) : undefined;
  const { effectiveAgeYears } = valuation;
  const effectiveHint =
    typeof effectiveAgeYears === 'number' && t('asset.effectiveAge', inYears(effectiveAgeYears, locale));
  return (
    <Panel icon="timer-sand" title={t('asset.ageAndUse')}>
      <Pair>
        <FieldEntry
          {...form.wire(ASSET_FIELDS.yearMade)}
          hint={[ageHint, effectiveHint].filter(Boolean).join('; ')}
        />
        <FieldEntry {...form.wire(ASSET_FIELDS.acquisitionDate)} />
      </Pair>
      <LifeEntries form={form} valuation={valuation} />
      <Pair>
        <FieldEntry {...form.wire(ASSET_FIELDS.usageValue)} unit={undefined} />
        <UnitChoice unit={valuation.asset.usageUnit} hasComparables={valuation.comparables.length > 0} />
      </Pair>
    </Panel>
  );
}
