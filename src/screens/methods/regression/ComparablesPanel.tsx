import { Fragment, memo, useState } from 'react';
import { View } from 'react-native';
import { ExpandingRow, RowHeadings } from '../../../components/fields/ExpandingRow';
import { FieldRemark } from '../../../components/fields/Labelled';
import { ActionButton, AppText, layouts, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { appraise } from '../../../core/appraise';
import { SHARED_FIELDS, type Comparable } from '../../../core/fields/shared';
import { worstFitting } from '../../../core/statistics/inference';
import type { Valuation } from '../../../core/valuation';
import { counted } from '../../../locales/names';
import { FigureColumns, figuresOf, type ColumnNames } from '../FigureColumns';
import { ComparablesSourceDialog } from '../table/ComparablesSourceDialog';
import { useExpandingRows } from '../useExpandingRows';
import { ComparableEditor } from './ComparableEditor';

interface ComparableLineProps extends ColumnNames {
  row: Comparable;
  number: number;
  isOpen: boolean;
  fitsPoorly: boolean;
  onToggle(id: string): void;
}

const ComparableLine = memo(function ComparableLine({
  row,
  number,
  isOpen,
  fitsPoorly,
  onToggle,
  unit,
  extraName,
}: ComparableLineProps) {
  const locale = useLocale();
  const { t } = locale;
  const words = [...figuresOf(row, extraName, locale), ...(fitsPoorly ? [t('regression.worstMark')] : [])];
  return (
    <ExpandingRow
      number={number}
      label={`${t('regression.row', { row: String(number) })}: ${words.join('; ')}`}
      isOpen={isOpen}
      isMarked={fitsPoorly}
      onToggle={() => onToggle(row.id)}
    >
      <FigureColumns row={row} unit={unit} extraName={extraName} />
      {row.description ? (
        <AppText kind="caption" colour="subtitle" numberOfLines={1} style={layouts.trailing}>
          {row.description}
        </AppText>
      ) : null}
    </ExpandingRow>
  );
});

export function ComparablesPanel({ valuation, extraName }: { valuation: Valuation; extraName?: string }) {
  const locale = useLocale();
  const { t } = locale;
  const { comparables, asset } = valuation;
  const { results, regression } = appraise(valuation);
  const rows = useExpandingRows(SHARED_FIELDS.comparables, valuation, results.regression.reason);
  const [isBringingIn, setBringingIn] = useState(false);
  const worst = regression ? worstFitting(regression.statistics) : new Set();
  const unit = t(`unit.${asset.usageUnit}`);

  return (
    <Panel
      icon="table"
      title={t('regression.comparables')}
      aside={t('form.rows', counted(comparables.length, locale))}
    >
      <View>
        {comparables.length === 0 ? (
          <AppText colour="secondary">{t('regression.empty')}</AppText>
        ) : (
          <RowHeadings>
            <FigureColumns unit={unit} extraName={extraName} />
          </RowHeadings>
        )}
        {rows.shown.map(({ row, index }) => (
          <Fragment key={row.id}>
            <ComparableLine
              row={row}
              number={index + 1}
              isOpen={row.id === rows.openId}
              fitsPoorly={worst.has(index)}
              onToggle={rows.toggle}
              unit={unit}
              extraName={extraName}
            />
            {row.id === rows.openId && <ComparableEditor {...rows.editingOf(row)} extraName={extraName} />}
          </Fragment>
        ))}
        {rows.pager}
      </View>
      {worst.size > 0 && <FieldRemark hint={t('regression.worstHint')} />}
      <View style={layouts.wrap}>
        <ActionButton icon="plus" label={t('action.add')} onPress={rows.add} />
        <ActionButton icon="content-paste" label={t('table.open')} onPress={() => setBringingIn(true)} />
      </View>
      {isBringingIn && <ComparablesSourceDialog onDismiss={() => setBringingIn(false)} />}
    </Panel>
  );
}
