import { Fragment } from 'react';
import { View } from 'react-native';
import { NumberEntry } from '../../components/fields/NumberEntry';
import { TextEntry } from '../../components/fields/TextEntry';
import { useFields } from '../../components/fields/useFields';
import { arrange } from '../../components/layout/arrange';
import { Pill } from '../../components/layout/buttons';
import { Panel } from '../../components/layout/Panel';
import { Txt } from '../../components/layout/Txt';
import { useLocale } from '../../context/preferences';
import { appraise } from '../../core/appraise';
import { COST_ROWS } from '../../core/rowLists';
import { costLineSchema } from '../../core/schemas';
import type { CostLine, Valuation } from '../../core/valuation';
import { counted } from '../../locales/names';
import { DASH, shown } from '../../locales/printNumber';
import { ExpandingRow, RowEditor, type RowEditing } from './ExpandingRow';
import { useExpandingRows } from './useExpandingRows';

function CostLineEditor({
  row,
  isNew,
  onChange,
  currency,
  ...buttons
}: RowEditing<CostLine> & { currency: string }) {
  const { t } = useLocale();
  const form = useFields({
    values: row,
    schema: costLineSchema,
    order: ['label', 'amount'],
    write: onChange,
  });
  return (
    <RowEditor {...buttons}>
      <TextEntry {...form.text('label')} label={t('field.costLabel')} autoFocus={isNew} />
      <NumberEntry {...form.figure('amount')} isRequired currency={currency} />
    </RowEditor>
  );
}

export function CostLinesPanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const { costLines, currency } = valuation;
  const rows = useExpandingRows(COST_ROWS, costLines, appraise(valuation).results.directCost.reason);

  return (
    <Panel
      icon="format-list-numbered"
      title={t('costLines.title')}
      aside={t('form.rows', counted(costLines.length, locale))}
    >
      <View>
        {costLines.length === 0 && <Txt colour="secondary">{t('costLines.empty')}</Txt>}
        {rows.shown.map(({ row, index }) => {
          const name = row.label || t('costLines.row', { row: String(index + 1) });
          const amount = shown(row.amount, print.money) || DASH;
          return (
            <Fragment key={row.id}>
              <ExpandingRow
                number={index + 1}
                label={`${name}: ${amount}`}
                isOpen={row.id === rows.openId}
                onToggle={() => rows.toggle(row.id)}
              >
                <View style={arrange.spread}>
                  <Txt numberOfLines={2}>{name}</Txt>
                  <Txt isFigure style={arrange.trailing}>
                    {amount}
                  </Txt>
                </View>
              </ExpandingRow>
              {row.id === rows.openId && <CostLineEditor {...rows.editingOf(row)} currency={currency} />}
            </Fragment>
          );
        })}
        {rows.pager}
      </View>
      <View style={arrange.wrap}>
        <Pill icon="plus" label={t('action.add')} onPress={rows.add} />
      </View>
    </Panel>
  );
}
