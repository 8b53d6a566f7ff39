import { StyleSheet, View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, layouts, Panel, usePaging } from '../../../components/layout';
import { PALETTE, SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { Project } from '../../../core/projects/project';
import { classTotals, totalsOf } from '../../../core/projects/totals';
import { className, totalLabel } from '../../../locales/describeProject';
import type { Locale } from '../../../locales/locale';
import { counted } from '../../../locales/names';
import { SubtotalRow } from '../overview/SubtotalRow';
import type { SlowFigures } from './useSlowFigures';

interface LedgerProps {
  project: Project;
  /** Absent until they are first worked out. */
  figures?: SlowFigures;
}

/** Words the cost new and book value of some lines. */
function costRemark(costs: SlowFigures['costs'] | undefined, { t, print }: Locale): string {
  const names = { costNew: t('projectReport.costNew'), bookValue: t('field.bookValue') };
  return (costs ? Object.entries(costs) : [])
    .flatMap(([key, { total, isPartial }]) => {
      if (total === null) return [];
      const sum = `${names[key as keyof typeof names]} ${print.cents(total)}`;
      return isPartial ? t('projectResults.partial', { sum }) : sum;
    })
    .join('\n');
}

/** The classes' subtotals over a green rule, with the total and what stays outside it beneath. */
export function ByClassPanel({ project, figures }: LedgerProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const { shown, pager } = usePaging(
    classTotals(project).filter((row) => row.totals.valued + row.totals.unvalued > 0),
  );
  const totals = totalsOf(project);
  const costs = costRemark(figures?.costs, locale);
  const list = (['missing', 'excluded'] as const)
    .filter((sighting) => totals[sighting] > 0)
    .map((sighting) => t(`projectResults.${sighting}`, counted(totals[sighting], locale)))
    .join(', ');
  return (
    <Panel icon="scale-balance" title={t('projectResults.byClass')} aside={project.currency}>
      <View>
        {shown.map(({ row }) => (
          <SubtotalRow
            key={row.assetClass?.id ?? ''}
            name={className(row.assetClass, locale)}
            totals={row.totals}
            remark={costRemark(
              figures?.classes.find(({ of }) => of.id === (row.assetClass?.id ?? ''))?.costs,
              locale,
            )}
          />
        ))}
        {pager}
        <View accessible style={styles.total}>
          <View style={layouts.spread}>
            <AppText kind="cardTitle">{totalLabel(totals, locale)}</AppText>
            <AppText kind="section" colour="green" isFigure style={layouts.trailing}>
              {print.money(totals.total)}
            </AppText>
          </View>
          {costs !== '' && (
            <AppText kind="caption" colour="secondary" isFigure>
              {costs}
            </AppText>
          )}
          <FieldRemark hint={list && t('projectResults.outside', { list })} />
        </View>
      </View>
    </Panel>
  );
}

export function ByPlacePanel({ project, figures: { places } }: Required<LedgerProps>) {
  const locale = useLocale();
  const { t } = locale;
  const { shown, pager } = usePaging(places);
  if (!places.some((place) => place.of)) return null;
  return (
    <Panel icon="map-marker" title={t('projectResults.byPlace')} aside={project.currency}>
      <View>
        {shown.map(({ row }) => (
          <SubtotalRow
            key={row.of}
            name={row.of || t('projectReport.noPlace')}
            totals={row.totals}
            remark={costRemark(row.costs, locale)}
          />
        ))}
        {pager}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  total: { marginTop: SPACE.xs, paddingTop: SPACE.md, borderTopWidth: 2, borderTopColor: PALETTE.green },
});
