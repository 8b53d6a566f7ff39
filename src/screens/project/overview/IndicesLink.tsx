import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { Project } from '../../../core/projects/project';
import { counted } from '../../../locales/names';
import { LinkCard } from './LinkCard';

export function IndicesLink({ project: { id, indexSeries, exchangeRates } }: { project: Project }) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const held = [
    indexSeries.length > 0 && t('overview.series', counted(indexSeries.length, locale)),
    ...exchangeRates.map(({ currency }) => currency),
  ];
  return (
    <LinkCard
      icon="chart-line"
      label={t('overview.indices')}
      aside={held.filter(Boolean).join(' · ')}
      onPress={() => stack.navigate('ProjectIndices', { id })}
    />
  );
}
