import { AppText } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { useAssetLine } from '../../../context/workspace';
import { foreignCurrenciesIn } from '../../../core/amounts';
import { resolvedOf } from '../../../core/projects/assetLine';
import { isValuedByClass } from '../../../core/projects/lineWorking';

/** How a method's screen differs for a project's asset. */
export function MemberRemarks() {
  const { t } = useLocale();
  const line = useAssetLine();
  if (!line) return null;
  const remarks = [
    isValuedByClass(line) && t('member.byClass'),
    (line.own.quantity ?? 1) !== 1 && t('member.perUnit'),
    foreignCurrenciesIn(resolvedOf(line)).length > 0 && t('member.sharedRates'),
  ].filter(Boolean);
  return remarks.length > 0 && <AppText colour="subtitle">{remarks.join(' ')}</AppText>;
}
