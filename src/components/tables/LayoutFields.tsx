import { useLocale } from '../../context/settings';
import { PickList } from '../fields/choices';
import { Pair } from '../layout';
import { startOfLine } from './names';
import type { TableState } from './useTableChoices';

/** Where in the file the table is: its sheet, its block and its header row. */
export function LayoutFields({ state }: { state: TableState }) {
  const { t } = useLocale();
  const { sheets, sheet, blocks, block, headerLine, topLines } = state.reading;
  const offered = [...sheets.keys()].filter(
    (index) => index === sheet || state.choices.takesHidden || !sheets[index]!.isHidden,
  );
  const textOf = (wanted: number | null) =>
    startOfLine(topLines.find(({ line }) => line === wanted)?.text ?? '');

  return (
    <Pair>
      {offered.length > 1 && (
        <PickList
          label={t('table.sheet')}
          options={offered}
          value={sheet}
          nameOf={(index) => sheets[index]!.name}
          hintOf={(index) => (sheets[index]!.isHidden ? t('table.hiddenSheet') : undefined)}
          onChange={state.chooseSheet}
        />
      )}
      {blocks.length > 1 && (
        <PickList
          label={t('table.block')}
          options={[...blocks.keys()]}
          value={block}
          nameOf={(index) => blocks[index]!.range}
          hintOf={(index) => startOfLine(blocks[index]!.name)}
          onChange={state.chooseBlock}
        />
      )}
      <PickList
        label={t('table.headerRow')}
        options={[...new Set([null, ...topLines.map(({ line }) => line), headerLine])]}
        value={headerLine}
        nameOf={(line) => (line === null ? t('table.noHeader') : t('table.line', { line: String(line) }))}
        hintOf={textOf}
        onChange={state.chooseHeader}
      />
    </Pair>
  );
}
