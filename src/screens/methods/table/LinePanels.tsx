import { View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, layouts, Panel, usePaging } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { TablePreview } from '../../../documents/tables/preview';
import { counted } from '../../../locales/names';
import { FigureColumns } from '../FigureColumns';

export function ReadLinesPanel({
  preview,
  remark,
  leavesOutFlagged,
}: {
  preview: TablePreview;
  remark?: string;
  leavesOutFlagged: boolean;
}) {
  const locale = useLocale();
  const { t } = locale;
  const { shown, pager } = usePaging(preview.rows);
  const names = {
    unit: t(`unit.${preview.unit}`),
    extraName: preview.extraName === '' ? t('field.extraVar') : preview.extraName,
  };
  return (
    <Panel
      icon="table-check"
      title={t('table.asRead')}
      aside={t('form.rows', counted(preview.rows.length, locale))}
    >
      <FieldRemark hint={shown.length === 0 ? t('table.noRows') : remark} />
      {shown.length > 0 && <FigureColumns {...names} />}
      <View>
        {shown.map(({ row }) => (
          <View key={row.line} accessible style={layouts.ruled}>
            <AppText kind="caption" colour="secondary" numberOfLines={1}>
              {[t('table.line', { line: String(row.line) }), row.description].filter(Boolean).join(' · ')}
            </AppText>
            <FigureColumns row={row} {...names} />
            {row.flags.length > 0 && (
              <AppText kind="badge" colour="amber">
                {[
                  ...row.flags.map((flag) => t(`rowFlag.${flag}`)),
                  ...(leavesOutFlagged ? [t('table.leftOut')] : []),
                ].join(' · ')}
              </AppText>
            )}
          </View>
        ))}
        {pager}
      </View>
    </Panel>
  );
}

export function SkippedLinesPanel({ skipped }: Pick<TablePreview, 'skipped'>) {
  const locale = useLocale();
  const { t } = locale;
  const { shown, pager } = usePaging(skipped);
  return (
    <Panel icon="table-remove" title={t('table.skipped')} aside={locale.print.money(skipped.length)}>
      <View>
        {shown.map(({ row: { line, reason, text } }) => (
          <View key={line} accessible style={layouts.ruled}>
            <AppText>{`${t('table.line', { line: String(line) })}: ${t(`skip.${reason}`)}`}</AppText>
            <AppText kind="caption" colour="secondary" numberOfLines={2}>
              {text}
            </AppText>
          </View>
        ))}
        {pager}
      </View>
    </Panel>
  );
}
