import type { Ref } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { FieldRemark } from '../fields/Labelled';
import { AppText, FoldedPanel, Panel, usePaging } from '../layout';
import { startOfLine } from './names';
import type { SkippedLine } from './reading';
import { TableLine } from './TableLine';
import type { TableState } from './useTableChoices';

function SkippedLines({ state, lines }: { state: TableState; lines: SkippedLine[] }) {
  const { t } = useLocale();
  const { shown, pager } = usePaging(lines);
  return (
    <View>
      {shown.map(({ row }) => (
        <TableLine
          key={row.line}
          state={state}
          row={row}
          words={`${t(`skip.${row.reason}`)}; ${startOfLine(row.text)}`}
          isTaken={false}
          onTake={row.canTakeBack ? () => state.takeBack(row.line) : undefined}
        >
          <AppText>{t(`skip.${row.reason}`)}</AppText>
          <AppText kind="caption" colour="secondary" numberOfLines={2}>
            {startOfLine(row.text)}
          </AppText>
        </TableLine>
      ))}
      {pager}
    </View>
  );
}

/** Every filled line that is not read, with its reason. Titles and the header are no loss, so they are folded. */
export function SkippedPanels({ state, title, ref }: { state: TableState; title?: string; ref: Ref<View> }) {
  const { t, print } = useLocale();
  const { skipped, heads } = state.reading;
  return (
    <>
      {skipped.length > 0 && (
        <Panel
          ref={ref}
          icon="table-remove"
          title={title ?? t('table.skipped')}
          aside={print.money(skipped.length)}
        >
          <FieldRemark hint={t('table.skippedHint')} />
          <SkippedLines state={state} lines={skipped} />
        </Panel>
      )}
      {heads.length > 0 && (
        <FoldedPanel icon="format-title" title={t('table.heads')} aside={print.money(heads.length)}>
          <SkippedLines state={state} lines={heads} />
        </FoldedPanel>
      )}
    </>
  );
}
