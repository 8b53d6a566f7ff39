import { View } from 'react-native';
import { AppText, Icon, layouts, Touchable } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { Project } from '../../../core/projects/project';
import { counted } from '../../../locales/names';

export function IndicesLink({ project: { id, indexSeries, exchangeRates } }: { project: Project }) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const held = [
    indexSeries.length > 0 && t('overview.series', counted(indexSeries.length, locale)),
    ...exchangeRates.map(({ currency }) => currency),
  ];
  return (
    <Touchable
      onPress={() => stack.navigate('ProjectIndices', { id })}
      style={[layouts.card, layouts.row, { padding: SPACE.lg }]}
    >
      <Icon name="chart-line" size="title" />
      <View style={[layouts.fill, layouts.spread]}>
        <AppText kind="cardTitle">{t('overview.indices')}</AppText>
        <AppText kind="caption" colour="secondary" numberOfLines={1}>
          {held.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-right" size="title" colour="secondary" />
    </Touchable>
  );
}
