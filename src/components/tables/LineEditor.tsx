import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { LIMITS } from '../../core/limits';
import type { ShownLine } from '../../documents/tables/roles/outline';
import { counted } from '../../locales/names';
import { TextEntry } from '../fields/TextEntry';
import { layouts, LinkButton, Pair } from '../layout';
import { columnName } from './names';
import type { SkippedLine } from './reading';
import type { TableState } from './useTableChoices';

interface LineEditorProps {
  state: TableState;
  row: ShownLine & Partial<SkippedLine>;
  /** What else can be done with the line. */
  children: ReactNode;
}

/** A line's cells, to be typed over. Those that no role reads are shown when asked for. */
export function LineEditor({ state, row, children }: LineEditorProps) {
  const locale = useLocale();
  const { t } = locale;
  const { columns, roles } = state.reading;
  const [showsAll, setShowsAll] = useState(false);
  const wanted = [...Object.values(roles), row.column];
  const cells = columns
    .map((column, place) => ({
      column,
      text: row.cells[place] ?? '',
      typed: state.draft?.cells[column.index],
    }))
    .filter(({ column }) => showsAll || wanted.includes(column.index));

  return (
    <View style={[layouts.inset, styles.editor]}>
      <Pair least={130}>
        {cells.map(({ column, text, typed }) => (
          <TextEntry
            key={column.index}
            label={columnName(column, locale)}
            value={typed ?? text}
            // A cell that is already longer than a field allows can still be changed.
            limit={text.length + LIMITS.lineLength}
            autoCapitalize="none"
            error={
              row.reason && column.index === row.column && typed === undefined
                ? t(`skip.${row.reason}`)
                : undefined
            }
            onChange={(changed) => state.typeCell(row.line, column.index, changed)}
          />
        ))}
      </Pair>
      <View>
        {cells.length < columns.length && (
          <LinkButton
            icon="plus"
            label={t('table.otherCells', counted(columns.length - cells.length, locale))}
            onPress={() => setShowsAll(true)}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { marginBottom: SPACE.sm, paddingBottom: SPACE.xs, gap: SPACE.sm },
});
