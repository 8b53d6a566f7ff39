import { Badge } from '../../components/feedback/Badge';
import { AppText, layouts } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { AssetLine } from '../../core/projects/assetLine';
import { lineWorking } from '../../core/projects/lineWorking';
import { lineLiquidations } from '../../locales/lineLiquidations';
import { LineObstacle, UncountedBadge } from '../asset/member/LiveLine';
import { HeadlineCard } from './HeadlineCard';

/** An asset's line, over the unit value and the quantity that make it. */
export function LineValuePanel({ line }: { line: AssetLine }) {
  const locale = useLocale();
  const { t, print } = locale;
  const { value, reason, source, terms } = line;
  const working = lineWorking(line);
  const factors = working
    ? [
        {
          id: 'unit',
          label: t('assetLine.unitValue'),
          text: `${terms.currency} ${print.cents(working.unitValue)}`,
        },
        { id: 'quantity', label: t('field.quantity'), text: print.asRead(working.quantity) },
      ]
    : [];
  return (
    <HeadlineCard
      label={t(reason ? 'assetLine.none' : 'assetLine.value')}
      text={value === null ? null : `${terms.currency} ${print.money(value)}`}
      hasControls={reason !== null}
      others={[...factors, ...lineLiquidations(line, locale)]}
    >
      {reason && <LineObstacle line={line} reason={reason} />}
      {source === 'adopted' && !reason && <Badge tone="amber" label={t('adopted.flag')} />}
      <UncountedBadge line={line} />
      {working?.roundingStep ? (
        <AppText kind="caption" colour="secondary" style={layouts.centred}>
          {t('results.roundedTo', { step: print.money(working.roundingStep) })}
        </AppText>
      ) : null}
    </HeadlineCard>
  );
}
