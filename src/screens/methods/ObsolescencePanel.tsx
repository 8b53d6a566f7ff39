import { Notice } from '../../components/feedback/Notice';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { useValuationFields } from '../../components/fields/useFields';
import { AppText, FoldedPanel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { SHARED_FIELDS } from '../../core/fields/shared';
import type { Valuation } from '../../core/valuation';
import { fieldText } from '../../locales/describeField';

const { functionalPercent, functionalReason, economicPercent, economicReason } = SHARED_FIELDS;
const FIELDS = [functionalPercent, functionalReason, economicPercent, economicReason];

/** The loss of value that age and wear do not explain, taken off every depreciated value. */
export function ObsolescencePanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const form = useValuationFields(valuation, FIELDS);
  const entered = [functionalPercent, economicPercent].flatMap((field) => {
    const share = fieldText(field, valuation[field.key], valuation, locale);
    return share ? t(`obsolete.${field.key}`, { share }) : [];
  });
  return (
    <FoldedPanel icon="history" title={t('obsolete.title')} aside={entered.join(' · ') || t('form.optional')}>
      <AppText colour="secondary">{t('obsolete.scope')}</AppText>
      {valuation.params.mex.formula === 'published' && <Notice text={t('obsolete.inMexicano')} />}
      <FieldEntry {...form.wire(functionalPercent)} hint={t('obsolete.functionalHint')} />
      <FieldEntry {...form.wire(functionalReason)} label={t('obsolete.functionalReason')} />
      <FieldEntry {...form.wire(economicPercent)} hint={t('obsolete.economicHint')} />
      <FieldEntry {...form.wire(economicReason)} label={t('obsolete.economicReason')} />
    </FoldedPanel>
  );
}
