import { Fragment } from 'react';
import { View } from 'react-native';
import { NumberEntry } from '../../components/fields/NumberEntry';
import { TextEntry } from '../../components/fields/TextEntry';
import { useFields } from '../../components/fields/useFields';
import { layouts } from '../../components/layout/layouts';
import { ActionButton } from '../../components/layout/buttons';
import { Panel } from '../../components/layout/Panel';
import { AppText } from '../../components/layout/AppText';
import { useLocale } from '../../context/settings';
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
        {costLines.length === 0 && <AppText colour="secondary">{t('costLines.empty')}</AppText>}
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
                <View style={layouts.spread}>
                  <AppText numberOfLines={2}>{name}</AppText>
                  <AppText isFigure style={layouts.trailing}>
                    {amount}
                  </AppText>
                </View>
              </ExpandingRow>
              {row.id === rows.openId && <CostLineEditor {...rows.editingOf(row)} currency={currency} />}
            </Fragment>
          );
        })}
        {rows.pager}
      </View>
      <View style={layouts.wrap}>
        <ActionButton icon="plus" label={t('action.add')} onPress={rows.add} />
      </View>
    </Panel>
  );
}
