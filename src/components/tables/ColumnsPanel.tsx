import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { PickList } from '../fields/choices';
import { FieldRemark } from '../fields/Labelled';
import { AppText, FoldedPanel, layouts, LinkButton, Pair, Panel, usePaging } from '../layout';
import { LayoutFields } from './LayoutFields';
import { columnName, firstCellsOf } from './names';
import type { TableReading } from './reading';
import type { TableState } from './useTableChoices';

/** More unused columns than these start folded, and no more folded roles are named. */
const FEW_COLUMNS = 3;

function UnusedColumns({ columns }: Pick<TableReading, 'columns'>) {
  const locale = useLocale();
  const { shown, pager } = usePaging(columns);
  return (
    <FoldedPanel
      icon="table-column-remove"
      title={locale.t('table.unusedColumns')}
      aside={locale.print.money(columns.length)}
      startsOpen={columns.length <= FEW_COLUMNS}
    >
      <View>
        {shown.map(({ row: column }) => (
          <View key={column.index} accessible style={layouts.ruled}>
            <AppText>{columnName(column, locale)}</AppText>
            <FieldRemark hint={firstCellsOf(column)} />
          </View>
        ))}
        {pager}
      </View>
    </FoldedPanel>
  );
}

interface ColumnsPanelProps<Role extends string> {
  state: TableState<Role>;
  roles: readonly Role[];
  /** Those that few tables have. They are folded while they have no column. */
  rareRoles: readonly Role[];
  nameOf(role: Role): string;
  /** For a table that has a use for the columns left over. */
  showUnused?(columns: TableReading['columns']): ReactNode;
}

/** The proposed layout and each role's column, which the user can change, and then the columns left over. */
export function ColumnsPanel<Role extends string>({
  state,
  roles,
  rareRoles,
  nameOf,
  showUnused = (columns) => <UnusedColumns columns={columns} />,
}: ColumnsPanelProps<Role>) {
  const locale = useLocale();
  const { t } = locale;
  const { reading, choices } = state;
  const [showsAll, setShowsAll] = useState(false);
  const folded = rareRoles.filter(
    (role) => !showsAll && reading.roles[role] === undefined && choices.columns?.[role] === undefined,
  );
  const used = Object.values(reading.roles);
  const unused = reading.columns.filter(({ index }) => !used.includes(index));
  const columns = new Map(reading.columns.map((column) => [column.index, column]));
  const sampleOf = (index: number | null) => (index === null ? undefined : firstCellsOf(columns.get(index)!));

  /** A choice shows before the table has been read under it. */
  function columnOf(role: Role) {
    const chosen = choices.columns?.[role];
    return chosen === null || columns.has(chosen!) ? chosen! : (reading.roles[role] ?? null);
  }

  return (
    <>
      <Panel icon="view-column-outline" title={t('table.columns')}>
        <LayoutFields state={state} />
        <Pair>
          {roles
            .filter((role) => !folded.includes(role))
            .map((role) => (
              <PickList
                key={role}
                label={nameOf(role)}
                options={[null, ...columns.keys()]}
                value={columnOf(role)}
                hint={sampleOf(columnOf(role))}
                error={reading.missing.includes(role) ? t('table.needsColumn') : undefined}
                nameOf={(index) =>
                  index === null ? t('table.noColumn') : columnName(columns.get(index)!, locale)
                }
                hintOf={sampleOf}
                onChange={(index) => state.chooseColumn(role, index)}
              />
            ))}
        </Pair>
        {folded.length > 0 && (
          <LinkButton
            icon="plus"
            label={t('table.moreRoles', {
              roles:
                folded.slice(0, FEW_COLUMNS).map(nameOf).join(', ') +
                (folded.length > FEW_COLUMNS ? '…' : ''),
            })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Panel>
      {unused.length > 0 && showUnused(unused)}
    </>
  );
}
