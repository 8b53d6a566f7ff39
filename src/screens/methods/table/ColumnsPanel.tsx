import { PickList } from '../../../components/fields/choices';
import { Pair, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { fitLine } from '../../../core/text';
import { SAMPLE } from '../../../documents/tables/frame';
import { COLUMN_ROLES } from '../../../documents/tables/headings';
import type { TableSheet } from '../../../documents/tables/table';
import type { TablePreviewState } from './useTablePreview';

const SAMPLE_CELLS = 3;

/** The proposed sheet and columns, which the user can change. */
export function ColumnsPanel({ sheets, state }: { sheets: TableSheet[]; state: TablePreviewState }) {
  const { t } = useLocale();
  const { headings, body, width, columns } = state.layout;
  const options = [null, ...Array.from({ length: Math.min(width, SAMPLE.columns) }, (_, index) => index)];
  const nameOf = (index: number | null) =>
    index === null
      ? t('table.noColumn')
      : fitLine(String(headings[index] ?? '')) || t('table.column', { number: String(index + 1) });
  const sampleOf = (index: number | null) =>
    index === null
      ? undefined
      : body
          .slice(0, SAMPLE_CELLS)
          .map(({ cells }) => String(cells[index] ?? '').slice(0, 24))
          .join(' · ');

  return (
    <Panel icon="view-column-outline" title={t('table.columns')}>
      {sheets.length > 1 && (
        <PickList
          label={t('table.sheet')}
          options={sheets.map((_, index) => index)}
          value={state.sheet}
          nameOf={(index) => sheets[index]!.name}
          onChange={state.chooseSheet}
        />
      )}
      <Pair>
        {COLUMN_ROLES.map((role) => (
          <PickList
            key={role}
            label={t(`table.role.${role}`)}
            options={options}
            value={columns[role] ?? null}
            nameOf={nameOf}
            hintOf={sampleOf}
            onChange={(index) => state.chooseColumn(role, index ?? undefined)}
          />
        ))}
      </Pair>
    </Panel>
  );
}
