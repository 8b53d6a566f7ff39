import { useMemo, type Ref } from 'react';
import { View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, ChipButton, layouts, Panel, usePaging } from '../../../components/layout';
import { TableLine } from '../../../components/tables/TableLine';
import { useLocale } from '../../../context/settings';
import type { LineFlag, RegisterRow } from '../../../documents/tables/register/types';
import { printValue } from './printValue';
import type { RegisterState } from './useRegister';

const isRepeat = (flag: LineFlag) => flag === 'repeatedLine' || flag === 'repeatedTag';

export const LINE_FILTERS = {
  all: () => true,
  attention: ({ unread, flags, isLeftOut }: RegisterRow) =>
    !isLeftOut && (unread.length > 0 || !flags.every(isRepeat)),
  repeated: ({ flags }: RegisterRow) => flags.some(isRepeat),
  leftOut: ({ isLeftOut }: RegisterRow) => isLeftOut,
};

export type LineFilter = keyof typeof LINE_FILTERS;

/** A cell that could not be read says more than the flag that follows from it. */
const FLAGGED_ROLE: Partial<Record<LineFlag, string>> = { noCost: 'cost', noDate: 'acquisitionDate' };

function AssetLine({ state, row }: { state: RegisterState; row: RegisterRow }) {
  const locale = useLocale();
  const { t } = locale;
  const { values, unread, flags, isLeftOut } = row;
  const printed = (key: keyof typeof values) => printValue(key, values[key], state.project.currency, locale);
  const particulars = [values.tag, printed('acquisitionDate') || printed('yearMade'), values.location]
    .filter(Boolean)
    .join(' · ');
  const amount = printed('cost') || printed('newValue');
  const quantity = values.quantity ?? 1;
  const figures =
    quantity === 1
      ? amount
      : amount
        ? `${printed('quantity')} × ${amount}`
        : t('projects.units', { count: quantity, total: printed('quantity') });

  return (
    <TableLine
      state={state}
      row={row}
      words={[values.title, particulars, figures].filter(Boolean).join('; ')}
      cautions={[
        ...unread.map(([role, text]) => t('register.unread', { role: t(`register.role.${role}`), text })),
        ...flags
          .filter((flag) => !unread.some(([role]) => role === FLAGGED_ROLE[flag]))
          .map((flag) => t(`register.flag.${flag}`)),
        ...(isLeftOut ? [t('table.leftOut')] : []),
      ]}
      isTaken={!isLeftOut}
      onTake={(isTaken) => state.leaveOut(row.line, !isTaken)}
    >
      <AppText numberOfLines={2}>{values.title}</AppText>
      <View style={layouts.spread}>
        <AppText kind="caption" colour="secondary" numberOfLines={2}>
          {particulars}
        </AppText>
        <AppText kind="strong" isFigure style={layouts.trailing}>
          {figures}
        </AppText>
      </View>
    </TableLine>
  );
}

function AssetLines({ state, rows }: { state: RegisterState; rows: RegisterRow[] }) {
  const { shown, pager } = usePaging(rows);
  return (
    <View>
      {shown.map(({ row }) => (
        <AssetLine key={row.line} state={state} row={row} />
      ))}
      {pager}
    </View>
  );
}

interface AssetLinesPanelProps {
  state: RegisterState;
  filter: LineFilter;
  onFilter(filter: LineFilter): void;
  ref: Ref<View>;
}

export function AssetLinesPanel({ state, filter, onFilter, ref }: AssetLinesPanelProps) {
  const { t, print } = useLocale();
  const { rows } = state.reading;
  const lists = useMemo(
    () =>
      (Object.keys(LINE_FILTERS) as LineFilter[])
        .map((name) => ({ name, rows: rows.filter(LINE_FILTERS[name]) }))
        .filter((list) => list.rows.length > 0),
    [rows],
  );
  const shown = lists.find(({ name }) => name === filter) ?? lists[0];

  return (
    <Panel ref={ref} icon="table-check" title={t('register.lines')} aside={print.money(rows.length)}>
      <FieldRemark hint={t(shown ? 'table.correctHint' : 'register.noLines')} />
      {lists.length > 1 && (
        <View style={layouts.wrap}>
          {lists.map((list) => (
            <ChipButton
              key={list.name}
              label={t(`register.filter.${list.name}`, { total: print.money(list.rows.length) })}
              isOn={list === shown}
              onPress={() => onFilter(list.name)}
            />
          ))}
        </View>
      )}
      {shown && <AssetLines key={shown.name} state={state} rows={shown.rows} />}
    </Panel>
  );
}
