import { View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { TickBox } from '../../../components/fields/TickBox';
import { AppText, FoldedPanel, layouts, usePaging } from '../../../components/layout';
import { columnName, firstCellsOf } from '../../../components/tables/names';
import type { TableReading } from '../../../components/tables/reading';
import { useLocale } from '../../../context/settings';
import { LIMITS } from '../../../core/limits';
import type { RegisterState } from './useRegister';

/** The columns that no role reads. Each can be kept as a technical detail. */
export function OtherColumnsPanel({
  state,
  columns,
}: { state: RegisterState } & Pick<TableReading, 'columns'>) {
  const locale = useLocale();
  const { t, print } = locale;
  const { shown, pager } = usePaging(columns);
  const kept = columns
    .map(({ index }) => index)
    .filter((index) => state.decisions.keptColumns?.includes(index));

  return (
    <FoldedPanel
      icon="table-column-plus-after"
      title={t('register.others.title')}
      aside={t('register.others.kept', {
        kept: print.money(kept.length),
        total: print.money(columns.length),
      })}
    >
      <FieldRemark hint={t('register.others.hint', { limit: String(LIMITS.technicalDetails) })} />
      <View>
        {shown.map(({ row: column }) => (
          <TickBox
            key={column.index}
            aria-label={columnName(column, locale)}
            isTicked={kept.includes(column.index)}
            disabled={kept.length === LIMITS.technicalDetails && !kept.includes(column.index)}
            onChange={(keeps) =>
              state.decide({
                keptColumns: keeps ? [...kept, column.index] : kept.filter((index) => index !== column.index),
              })
            }
            style={layouts.ruled}
          >
            <View style={layouts.fill}>
              <AppText>{columnName(column, locale)}</AppText>
              <FieldRemark hint={firstCellsOf(column)} />
            </View>
          </TickBox>
        ))}
        {pager}
      </View>
    </FoldedPanel>
  );
}
