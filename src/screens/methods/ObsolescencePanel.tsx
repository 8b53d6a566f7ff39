import { OBSOLESCENCE_FIELDS, ObsolescenceCard } from '../../components/fields/ObsolescenceCard';
import { useValuationFields } from '../../components/fields/useFields';
import { AppText } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { curveFor } from '../../core/methods/curves';
import type { Valuation } from '../../core/valuation';

const FIELDS = Object.values(OBSOLESCENCE_FIELDS);

export function ObsolescencePanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const form = useValuationFields(valuation, FIELDS);
  return (
    <ObsolescenceCard form={form} curve={curveFor('mex', valuation.params)}>
      <AppText colour="secondary">{t('obsolete.scope')}</AppText>
    </ObsolescenceCard>
  );
}
