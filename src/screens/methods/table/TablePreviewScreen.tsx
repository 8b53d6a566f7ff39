import { Fragment, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useUndoableEdit } from '../../../components/feedback/toasts';
import { Segments } from '../../../components/fields/choices';
import { FieldRemark } from '../../../components/fields/Labelled';
import { RateList } from '../../../components/fields/RateList';
import { Columns, Panel, PlainCard, Shell, type ShellHandle } from '../../../components/layout';
import { ColumnsPanel } from '../../../components/tables/ColumnsPanel';
import { LineCounts } from '../../../components/tables/LineCounts';
import { PreviewBar } from '../../../components/tables/PreviewBar';
import { SkippedPanels } from '../../../components/tables/SkippedPanels';
import { TableQuestions } from '../../../components/tables/TableQuestions';
import { useLeaveGuard } from '../../../components/feedback/useLeaveGuard';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useValuationEditor } from '../../../context/workspace';
import { yearOf } from '../../../core/days';
import { COLUMN_ROLES, type ColumnRole } from '../../../documents/tables/comparables/types';
import { counted } from '../../../locales/names';
import { freshId } from '../../../services/device';
import { ReadLinesPanel } from './ReadLinesPanel';
import { TableNotices } from './TableNotices';
import { useTablePreview } from './useTablePreview';

const RARE_ROLES: ColumnRole[] = ['source', 'currency', 'unit'];

/** Shows a pasted or picked table as it was read, to be put right. Nothing changes until its rows are used. */
export function TablePreviewScreen({ navigation, route }: RouteProps<'TablePreview'>) {
  const locale = useLocale();
  const { t } = locale;
  const { current } = useValuationEditor();
  const editUndoably = useUndoableEdit();
  const [before] = useState(current);
  const state = useTablePreview(route.params, before);
  const { leave, question } = useLeaveGuard(state.hasWork);
  const shell = useRef<ShellHandle>(null);
  const readPanel = useRef<View>(null);
  const skippedPanel = useRef<View>(null);
  const { reading, refusal, choices } = state;
  const taken = counted(reading.takenCount, locale);
  const nameOf = (role: ColumnRole) => t(`table.role.${role}`);

  function takeRows() {
    if (!navigation.isFocused()) return;
    editUndoably(t('table.added', taken), (open) => reading.applyTo(open, freshId));
    leave();
  }

  return (
    <Shell
      ref={shell}
      title={t('table.preview')}
      subtitle={before.title}
      bar={
        <PreviewBar
          state={state}
          nameOf={nameOf}
          action={{
            label: t('table.use', taken),
            disabled: taken.count === 0 || refusal !== undefined,
            onPress: takeRows,
          }}
        />
      }
    >
      <Columns
        first={
          <>
            <LineCounts
              reading={reading}
              onShow={(list) => shell.current?.reveal((list === 'rows' ? readPanel : skippedPanel).current)}
            />
            <TableQuestions state={state} />
            {reading.currencies.length > 0 && (
              <Panel icon="swap-horizontal" title={t('rates.title')}>
                <FieldRemark hint={t('table.rateHint')} />
                <RateList
                  own={before.currency}
                  currencies={reading.currencies}
                  rates={state.rates}
                  onChange={state.setRates}
                />
              </Panel>
            )}
            <TableNotices state={state} assetUnit={before.asset.usageUnit} />
            <PlainCard>
              <Segments
                label={t('comparison.kind')}
                options={[false, true]}
                value={choices.areSold ?? false}
                nameOf={(areSold) => t(areSold ? 'comparison.sold' : 'comparison.asking')}
                onChange={(areSold) => state.choose({ areSold })}
              />
              {before.comparables.length > 0 && (
                <Segments
                  label={t('table.existing')}
                  options={[false, true]}
                  value={choices.replaces ?? false}
                  nameOf={(replaces) => t(replaces ? 'table.mode.replace' : 'table.mode.add')}
                  onChange={(replaces) => state.choose({ replaces })}
                />
              )}
            </PlainCard>
            <ColumnsPanel state={state} roles={COLUMN_ROLES} rareRoles={RARE_ROLES} nameOf={nameOf} />
          </>
        }
        second={
          // Another table starts at its first page.
          <Fragment key={`${reading.sheet} ${reading.block}`}>
            <ReadLinesPanel ref={readPanel} state={state} valuationYear={yearOf(before.valuationDate)} />
            <SkippedPanels ref={skippedPanel} state={state} />
          </Fragment>
        }
      />
      {question}
    </Shell>
  );
}
