import { View } from 'react-native';
import { TickBox } from '../../../components/fields/TickBox';
import { AppText, layouts, Panel, usePaging } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { className } from '../../../locales/describeProject';
import type { SeriesState } from './useSeries';

export function SeriesClassesPanel({ project, series, classIds, setUsedBy }: SeriesState) {
  const locale = useLocale();
  const { t } = locale;
  const { shown, pager } = usePaging(project.classes);
  return (
    <Panel icon="shape-outline" title={t('indices.classes')}>
      <View>
        {shown.map(({ row }) => {
          const name = className(row, locale);
          const other = project.indexSeries.find(({ id }) => id === row.indexSeriesId && id !== series.id);
          return (
            <TickBox
              key={row.id}
              aria-label={name}
              isTicked={classIds.includes(row.id)}
              onChange={(isUsed) => setUsedBy(row.id, isUsed)}
            >
              <View style={layouts.fill}>
                <AppText kind="strong">{name}</AppText>
                {other && (
                  <AppText kind="caption" colour="secondary" numberOfLines={2}>
                    {t('indices.usesOther', { name: other.name.trim() || t('indices.unnamed') })}
                  </AppText>
                )}
              </View>
            </TickBox>
          );
        })}
      </View>
      {pager}
    </Panel>
  );
}
