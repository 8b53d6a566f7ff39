import { Fragment } from 'react';
import { View } from 'react-native';
import { ExpandingRow, RowEditor, type RowEditing } from '../../components/fields/ExpandingRow';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { FoldedSources } from '../../components/fields/FoldedSources';
import { useRecordFields } from '../../components/fields/useFields';
import { ActionButton, AppText, layouts, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { isForeign } from '../../core/exchangeRates';
import { COST_LINE_FIELDS, SHARED_FIELDS, type CostLine } from '../../core/fields/shared';
import type { Valuation } from '../../core/valuation';
import { counted } from '../../locales/names';
import { DASH, shown } from '../../locales/printNumber';
import { useExpandingRows } from './useExpandingRows';

function CostLineEditor({ row, isNew, onChange, valuation, ...buttons }: RowEditing<CostLine>) {
  const { t } = useLocale();
  const { label, amount, source, date } = COST_LINE_FIELDS;
  const form = useRecordFields({ label, amount }, row, onChange, valuation);
  const sources = useRecordFields({ source, date }, row, onChange);
  return (
    <RowEditor {...buttons}>
      <FieldEntry {...form.wire(label)} autoFocus={isNew} />
      <FieldEntry {...form.wire(amount)} />
      <FoldedSources title={t('sourcesOf.amount')} form={sources} fields={[source, date]} />
    </RowEditor>
  );
}

export function CostLinesPanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const { costLines } = valuation;
  const rows = useExpandingRows(SHARED_FIELDS.costLines, valuation, 'directCost');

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
          const figure = shown(row.amount, print.money) || DASH;
          const amount = isForeign(valuation, row.currency) ? `${row.currency} ${figure}` : figure;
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
              {row.id === rows.openId && <CostLineEditor {...rows.editingOf(row)} />}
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
