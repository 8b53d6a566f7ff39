import { Badge } from '../../../components/feedback/Badge';
import { useLocale } from '../../../context/settings';
import { shareFieldOf } from '../../../core/liquidation';
import type { Project } from '../../../core/projects/project';
import { totalsOf } from '../../../core/projects/totals';
import { totalLabel } from '../../../locales/describeProject';
import { DASH } from '../../../locales/printNumber';
import { HeadlineCard } from '../../results/HeadlineCard';

/** The total that the basis of value states, over the project's other totals. */
export function TotalCard({ project, isBehind }: { project: Project; isBehind: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const totals = totalsOf(project);
  const textOf = (total: number | null) =>
    total === null || totals.valued === 0 ? '' : locale.print.money(total);
  const share = shareFieldOf(project);
  const basis = !share && project.basisOfValue;
  const stated = [
    {
      id: 'total',
      label: t(basis ? `basis.${basis}` : 'projectReport.totalValue'),
      text: textOf(totals.total),
    },
    { id: 'orderlyPercent', label: t('basis.orderlyLiquidation'), text: textOf(totals.orderlyTotal) },
    { id: 'forcedPercent', label: t('basis.forcedLiquidation'), text: textOf(totals.forcedTotal) },
  ];
  const headline = stated.find(({ id }) => id === (share?.key ?? 'total'))!;
  return (
    <HeadlineCard
      label={totalLabel(totals, locale, headline.label)}
      text={headline.text ? `${project.currency} ${headline.text}` : DASH}
      hasControls={false}
      others={stated.filter((other) => other !== headline && other.text)}
    >
      {isBehind ? (
        <Badge tone="blue" label={t('projects.totalling')} />
      ) : (
        <Badge
          tone={project.status === 'complete' ? 'green' : 'amber'}
          label={t(`status.${project.status}`)}
        />
      )}
    </HeadlineCard>
  );
}
