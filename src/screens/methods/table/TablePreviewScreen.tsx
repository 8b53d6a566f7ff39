import { useState } from 'react';
import { View } from 'react-native';
import { useUndoableEdit } from '../../../components/feedback/toasts';
import { Segments } from '../../../components/fields/choices';
import { ActionButton, AppText, Columns, layouts, PlainCard, Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useValuationEditor } from '../../../context/workspace';
import { yearOf } from '../../../core/days';
import { counted } from '../../../locales/names';
import { freshId } from '../../../services/device';
import { ColumnsPanel } from './ColumnsPanel';
import { ReadLinesPanel, SkippedLinesPanel } from './LinePanels';
import { TableNotices } from './TableNotices';
import { useTablePreview } from './useTablePreview';

/** Shows a pasted or picked table as it was read. Nothing changes until its rows are used. */
export function TablePreviewScreen({ navigation, route }: RouteProps<'TablePreview'>) {
  const { sheets } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { current } = useValuationEditor();
  const editUndoably = useUndoableEdit();
  const [before] = useState(current);
  const state = useTablePreview(sheets, before);
  const { preview, refusal, choices, layout } = state;
  const taken = counted(preview?.takenCount ?? 0, locale);
  const agesRemark =
    layout.columns.saleDate === undefined
      ? t('table.agesAtValuation', { year: String(yearOf(before.valuationDate)) })
      : t('table.agesAtSale');

  function takeRows() {
    if (!preview || !navigation.isFocused()) return;
    editUndoably(t('table.added', taken), (open) => preview.applyTo(open, freshId));
    navigation.goBack();
  }

  return (
    <Shell
      title={t('table.preview')}
      subtitle={before.title}
      bar={
        <>
          {preview && preview.skipped.length > 0 && (
            <AppText kind="strong" colour="amber" role="status">
              {t('table.skippedCount', counted(preview.skipped.length, locale))}
            </AppText>
          )}
          <View style={layouts.wrap}>
            <ActionButton
              filled
              icon="check"
              label={t('table.use', taken)}
              disabled={taken.count === 0 || refusal !== undefined}
              onPress={takeRows}
            />
          </View>
        </>
      }
    >
      <Columns
        first={
          <>
            <TableNotices state={state} assetUnit={before.asset.usageUnit} />
            {before.comparables.length > 0 && (
              <PlainCard>
                <Segments
                  label={t('table.existing')}
                  options={[false, true]}
                  value={choices.replaces}
                  nameOf={(replaces) => t(replaces ? 'table.mode.replace' : 'table.mode.add')}
                  onChange={(replaces) => state.choose({ replaces })}
                />
              </PlainCard>
            )}
            <ColumnsPanel sheets={sheets} state={state} />
          </>
        }
        second={
          preview && (
            <>
              <ReadLinesPanel
                preview={preview}
                remark={preview.hasYears ? agesRemark : undefined}
                leavesOutFlagged={choices.leavesOutFlagged}
              />
              {preview.skipped.length > 0 && <SkippedLinesPanel skipped={preview.skipped} />}
            </>
          )
        }
      />
    </Shell>
  );
}
