import type { Ref } from 'react';
import { View } from 'react-native';
import { RowHeadings } from '../../../components/fields/ExpandingRow';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, Panel, usePaging } from '../../../components/layout';
import { TableLine } from '../../../components/tables/TableLine';
import { useLocale } from '../../../context/settings';
import type { ReadRow } from '../../../documents/tables/comparables/types';
import { originOf } from '../../../locales/describeComparison';
import { counted } from '../../../locales/names';
import { FigureColumns, figuresOf } from '../FigureColumns';
import type { TablePreviewState } from './useTablePreview';

interface ReadLinesPanelProps {
  state: TablePreviewState;
  valuationYear: number;
  ref: Ref<View>;
}

export function ReadLinesPanel({ state, valuationYear, ref }: ReadLinesPanelProps) {
  const locale = useLocale();
  const { t } = locale;
  const { rows, roles, unit, extraName, hasYears } = state.reading;
  const { shown, pager } = usePaging(rows);
  const names = { unit: t(`unit.${unit}`), extraName: extraName === '' ? t('field.extraVar') : extraName };
  const ages =
    roles.saleDate === undefined
      ? t('table.agesAtValuation', { year: String(valuationYear) })
      : t('table.agesAtSale');
  const hint = hasYears ? `${ages} ${t('table.correctHint')}` : t('table.correctHint');
  const remarksOn = (row: ReadRow) => [row.description, originOf(row, locale)].filter(Boolean);

  return (
    <Panel
      ref={ref}
      icon="table-check"
      title={t('table.asRead')}
      aside={t('form.rows', counted(rows.length, locale))}
    >
      <FieldRemark hint={rows.length === 0 ? t('table.noRows') : hint} />
      {rows.length > 0 && (
        <View>
          <RowHeadings>
            <FigureColumns {...names} />
          </RowHeadings>
          {shown.map(({ row }) => (
            <TableLine
              key={row.line}
              state={state}
              row={row}
              words={[...figuresOf(row, extraName, locale), ...remarksOn(row)].join('; ')}
              cautions={[
                ...row.flags.map((flag) => t(`rowFlag.${flag}`)),
                ...(row.isLeftOut ? [t('table.leftOut')] : []),
              ]}
              isTaken={!row.isLeftOut}
              onTake={(isTaken) => state.leaveOut(row.line, !isTaken)}
            >
              {remarksOn(row).map((remark, j) => (
                <AppText key={j} kind="caption" colour="secondary" numberOfLines={1}>
                  {remark}
                </AppText>
              ))}
              <FigureColumns row={row} {...names} />
            </TableLine>
          ))}
          {pager}
        </View>
      )}
    </Panel>
  );
}
