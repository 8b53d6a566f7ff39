import { FieldEntry } from '../../../components/fields/FieldEntry';
import { useValuationFields } from '../../../components/fields/useFields';
import { FoldedPanel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { SHARED_FIELDS } from '../../../core/fields/shared';
import type { Valuation } from '../../../core/valuation';
import { fieldText } from '../../../locales/describeField';

const discount = SHARED_FIELDS.askingDiscountPercent;

export function DiscountPanel({ valuation, startsOpen }: { valuation: Valuation; startsOpen?: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const entry = useValuationFields(valuation, [discount]).wire(discount);
  return (
    <FoldedPanel
      icon="tag-outline"
      title={t('comparison.askingPrices')}
      aside={
        entry.value
          ? t('comparison.discounted', { percent: fieldText(discount, entry.value, valuation, locale) })
          : t('comparison.noDiscount')
      }
      startsOpen={startsOpen}
    >
      <FieldEntry {...entry} hint={t('comparison.discountHint')} />
    </FoldedPanel>
  );
}
