import { FieldEntry } from '../../components/fields/FieldEntry';
import { FieldRemark } from '../../components/fields/Labelled';
import { useValuationFields } from '../../components/fields/useFields';
import { FoldedPanel, Pair } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useAssetLine, useOwningProject } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { SHARE_FIELDS } from '../../core/liquidation';
import type { Valuation } from '../../core/valuation';
import { statedValuesOf } from '../../locales/describeOutcome';
import { lineLiquidations } from '../../locales/lineLiquidations';
import { RoundingChoice } from './RoundingChoice';

/** What the asset would bring in an orderly or a forced sale, as shares of the final value. */
export function LiquidationPanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const form = useValuationFields(valuation, Object.values(SHARE_FIELDS));
  const appraisal = appraise(valuation);
  const line = useAssetLine();
  const { basisOfValue } = useOwningProject() ?? valuation;
  const stated = line ? lineLiquidations(line, locale) : statedValuesOf(valuation, appraisal, locale);
  const entries = Object.entries(SHARE_FIELDS).map(([basis, field]) => {
    const wired = form.wire(field);
    const isRequired = basis === basisOfValue;
    return {
      ...wired,
      isRequired,
      hint: stated.find(({ id }) => id === basis)?.text,
      error: isRequired && wired.value === null ? t('liquidation.required') : wired.error,
    };
  });

  return (
    <FoldedPanel
      icon="sale-outline"
      title={t('liquidation.title')}
      aside={entries.some(({ isRequired, value }) => isRequired || value) ? undefined : t('form.optional')}
    >
      <FieldRemark hint={t('liquidation.hint')} />
      <Pair>
        {entries.map((entry) => (
          <FieldEntry key={entry.field.name} {...entry} />
        ))}
      </Pair>
      {/* With no method there is no ledger, and these are the only values that are rounded. */}
      {appraisal.selected.length === 0 && <RoundingChoice valuation={valuation} />}
    </FoldedPanel>
  );
}
