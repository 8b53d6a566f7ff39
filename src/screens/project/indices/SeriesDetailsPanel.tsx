import { CurrencyEntry } from '../../../components/fields/CurrencyEntry';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { SERIES_FIELDS, type IndexSeries, type ProjectRecord } from '../../../core/projects/project';
import { useProjectFields } from '../useProjectFields';

const { name, source } = SERIES_FIELDS;

interface SeriesDetailsPanelProps {
  project: ProjectRecord;
  details: IndexSeries;
  onChange(changes: Partial<IndexSeries>): void;
}

export function SeriesDetailsPanel({ project, details, onChange }: SeriesDetailsPanelProps) {
  const { t } = useLocale();
  const form = useProjectFields(project, { name, source }, details, onChange);
  return (
    <Panel icon="tag-outline" title={t('indices.details')}>
      <FieldEntry {...form.wire(name)} />
      <FieldEntry {...form.wire(source)} hint={t('indices.sourceHint')} />
      <CurrencyEntry
        value={details.currency ?? project.currency}
        hint={t('indices.currencyHint')}
        onChange={(code) => onChange({ currency: code === project.currency ? null : code })}
      />
    </Panel>
  );
}
