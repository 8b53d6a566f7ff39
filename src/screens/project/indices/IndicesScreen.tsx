import { View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { Notice } from '../../../components/feedback/Notice';
import {
  ActionButton,
  AppText,
  Columns,
  Icon,
  layouts,
  Panel,
  Shell,
  Touchable,
} from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject } from '../../../context/workspace';
import { isOutOfDate } from '../../../core/projects/indexSeries';
import type { IndexSeries, Project } from '../../../core/projects/project';
import { classesUsing, classesWithoutSeries } from '../../../core/projects/seriesEdits';
import { totalsOf } from '../../../core/projects/totals';
import { RunningTotal } from '../RunningTotal';
import { useTalliedProject } from '../useTalliedProject';
import { classNames, describeFigures } from './describeSeries';
import { ProjectRatesPanel } from './ProjectRatesPanel';

function SeriesRow({ project, series, onPress }: { project: Project; series: IndexSeries; onPress(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const classes = classNames(classesUsing(project, series.id), locale);
  return (
    <Touchable onPress={onPress} style={[layouts.ruled, layouts.row]}>
      <View style={[layouts.fill, layouts.tight]}>
        <AppText kind="strong" numberOfLines={3}>
          {series.name.trim() || t('indices.unnamed')}
        </AppText>
        <AppText kind="caption" colour="secondary">
          {`${describeFigures(series, locale)} · ${series.currency ?? project.currency}`}
        </AppText>
        <AppText kind="caption" colour="secondary" numberOfLines={3}>
          {classes ? t('indices.usedBy', { classes }) : t('indices.unused')}
        </AppText>
        {isOutOfDate(series, project.valuationDate) && (
          <View style={layouts.row}>
            <Badge tone="amber" label={t('indices.toConfirm')} />
          </View>
        )}
      </View>
      <Icon name="chevron-right" size="title" colour="subtitle" />
    </Touchable>
  );
}

/** A project's index series and exchange rates. */
export function IndicesScreen({ navigation }: RouteProps<'ProjectIndices'>) {
  const locale = useLocale();
  const { t } = locale;
  const project = useOpenProject();
  const { tallied, isBehind } = useTalliedProject();
  const { id, indexSeries } = project;
  const lacking = classNames(classesWithoutSeries(project), locale);
  const open = (seriesId?: string) => navigation.navigate('ProjectSeries', { id, seriesId });

  return (
    <Shell
      title={t('indices.title')}
      subtitle={project.title}
      bar={
        <>
          <RunningTotal totals={totalsOf(tallied)} currency={tallied.currency} isBehind={isBehind} />
          <View style={layouts.wrap}>
            <ActionButton isSnug icon="plus" label={t('indices.add')} onPress={open} />
            <ActionButton isSnug filled icon="check" label={t('action.done')} onPress={navigation.goBack} />
          </View>
        </>
      }
    >
      <Columns
        first={
          <Panel icon="chart-line" title={t('indices.list')}>
            {indexSeries.length === 0 ? (
              <AppText colour="subtitle">{t('indices.none')}</AppText>
            ) : (
              <>
                <View>
                  {indexSeries.map((series) => (
                    <SeriesRow
                      key={series.id}
                      project={project}
                      series={series}
                      onPress={() => open(series.id)}
                    />
                  ))}
                </View>
                {lacking ? <Notice text={t('indices.lacking', { classes: lacking })} /> : null}
              </>
            )}
          </Panel>
        }
        second={<ProjectRatesPanel project={project} />}
      />
    </Shell>
  );
}
