import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, layouts, Panel, usePaging } from '../../../components/layout';
import { PALETTE, SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { AssetLine } from '../../../core/projects/assetLine';
import { breakdownOf } from '../../../core/projects/breakdown';
import { costTotalsOf } from '../../../core/projects/lineFigures';
import type { Project } from '../../../core/projects/project';
import { totalsOf } from '../../../core/projects/totals';
import { remembered } from '../../../core/remembered';
import { className, totalLabel } from '../../../locales/describeProject';
import { counted } from '../../../locales/names';
import { SubtotalRow } from '../overview/SubtotalRow';

const costsOf = remembered(costTotalsOf);

/** Words the cost new and book value of some lines. These take a pass over every asset, so they follow the first frame. */
function useCostRemark() {
  const { t, print } = useLocale();
  const isDue = useDeferredValue(true, false);
  const names = { costNew: t('projectReport.costNew'), bookValue: t('field.bookValue') };
  return (lines: AssetLine[]) =>
    (isDue ? Object.entries(costsOf(lines)) : [])
      .flatMap(([key, { total, isPartial }]) => {
        if (total === null) return [];
        const sum = `${names[key as keyof typeof names]}\u00a0${print.cents(total)}`;
        return isPartial ? t('projectResults.partial', { sum }) : sum;
      })
      .join('\n');
}

/** The classes' subtotals over a green rule, with the total and what stays outside it beneath. */
export function ByClassPanel({ project }: { project: Project }) {
  const locale = useLocale();
  const { t, print } = locale;
  const costRemark = useCostRemark();
  const { classes, lines } = breakdownOf(project);
  const { shown, pager } = usePaging(classes);
  const totals = totalsOf(project);
  const list = (['missing', 'excluded'] as const)
    .filter((sighting) => totals[sighting] > 0)
    .map((sighting) => t(`projectResults.${sighting}`, counted(totals[sighting], locale)))
    .join(', ');
  return (
    <Panel icon="scale-balance" title={t('projectResults.byClass')} aside={project.currency}>
      <View>
        {shown.map(({ row }) => (
          <SubtotalRow
            key={row.of.id}
            name={className(row.of, locale)}
            totals={row.totals}
            remark={costRemark(row.lines)}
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
          <FieldRemark hint={costRemark(lines)} />
          <FieldRemark hint={list && t('projectResults.outside', { list })} />
        </View>
      </View>
    </Panel>
  );
}

export function ByPlacePanel({ project }: { project: Project }) {
  const { t } = useLocale();
  const costRemark = useCostRemark();
  const { places } = breakdownOf(project);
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
            remark={costRemark(row.lines)}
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
