import { View } from 'react-native';
import { PickList } from '../../../components/fields/choices';
import { Labelled } from '../../../components/fields/Labelled';
import { ActionButton, layouts, LinkButton } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { CLASS_FIELDS, type IndexSeries } from '../../../core/projects/project';
import { describeFigures } from '../indices/describeSeries';
import type { ClassFields, ClassProps } from './useClassFields';

/** The class's price index: one of the project's, or a new one. */
export function SeriesEntry({ project, assetClass, form, hintFor }: ClassProps & ClassFields) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const { ref, ...choice } = form.wire(CLASS_FIELDS.indexSeriesId);
  const seriesOf = (seriesId: string | null) => project.indexSeries.find((one) => one.id === seriesId);
  const describe = (series: IndexSeries | undefined) =>
    series && `${describeFigures(series, locale)} · ${series.currency ?? project.currency}`;
  const chosen = seriesOf(choice.value);
  const hint = hintFor('indexSeriesId', describe(chosen) ?? t('assetClass.seriesHint'));
  const open = (seriesId?: string) =>
    stack.navigate('ProjectSeries', { id: project.id, classId: assetClass.id, seriesId });
  const add = { icon: 'plus', label: t('assetClass.newSeries'), onPress: () => open() } as const;

  return (
    <View ref={ref} collapsable={false}>
      {project.indexSeries.length === 0 ? (
        <Labelled label={choice.label} hint={hint}>
          <View style={layouts.wrap}>
            <ActionButton {...add} />
          </View>
        </Labelled>
      ) : (
        <>
          <PickList<string | null>
            {...choice}
            hint={hint}
            options={[null, ...project.indexSeries.map((one) => one.id)]}
            nameOf={(option) =>
              option ? seriesOf(option)!.name.trim() || t('indices.unnamed') : t('assetClass.noSeries')
            }
            hintOf={(option) => describe(seriesOf(option))}
          />
          <View style={layouts.spread}>
            <LinkButton {...add} />
            {chosen && <LinkButton label={t('assetClass.openSeries')} onPress={() => open(chosen.id)} />}
          </View>
        </>
      )}
    </View>
  );
}
