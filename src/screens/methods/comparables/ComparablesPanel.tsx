import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowHeadings, type RowEditing } from '../../../components/fields/ExpandingRow';
import { ActionButton, AppText, layouts, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { SHARED_FIELDS, type Comparable } from '../../../core/fields/shared';
import type { Valuation } from '../../../core/valuation';
import { counted } from '../../../locales/names';
import { ComparablesSourceDialog } from '../table/ComparablesSourceDialog';
import { useExpandingRows } from '../useExpandingRows';

export interface ComparableLineProps {
  row: Comparable;
  /** Counted from 1. */
  number: number;
  isOpen: boolean;
  onToggle(id: string): void;
}

interface ComparablesPanelProps {
  method: 'regression' | 'comparison';
  valuation: Valuation;
  headings: ReactNode;
  lineOf(line: ComparableLineProps): ReactNode;
  editorOf(editing: RowEditing<Comparable>): ReactNode;
  /** What is said beneath the rows. */
  children: ReactNode;
}

/** The one list of comparables, as either market method shows it. */
export function ComparablesPanel({
  method,
  valuation,
  headings,
  lineOf,
  editorOf,
  children,
}: ComparablesPanelProps) {
  const locale = useLocale();
  const { t } = locale;
  const count = valuation.comparables.length;
  const rows = useExpandingRows(SHARED_FIELDS.comparables, valuation, method);
  const [isBringingIn, setBringingIn] = useState(false);

  return (
    <Panel icon="table" title={t('regression.comparables')} aside={t('form.rows', counted(count, locale))}>
      <View>
        {count === 0 ? (
          <AppText colour="secondary">{t(`${method}.empty`)}</AppText>
        ) : (
          <RowHeadings>{headings}</RowHeadings>
        )}
        {rows.shown.map(({ row, index }) => (
          <Fragment key={row.id}>
            {lineOf({ row, number: index + 1, isOpen: row.id === rows.openId, onToggle: rows.toggle })}
            {row.id === rows.openId && editorOf(rows.editingOf(row))}
          </Fragment>
        ))}
        {rows.pager}
      </View>
      {children}
      <View style={layouts.wrap}>
        <ActionButton icon="plus" label={t('action.add')} onPress={rows.add} />
        <ActionButton icon="content-paste" label={t('table.open')} onPress={() => setBringingIn(true)} />
      </View>
      {isBringingIn && (
        <ComparablesSourceDialog
          needsUsage={method === 'regression'}
          onDismiss={() => setBringingIn(false)}
        />
      )}
    </Panel>
  );
}
