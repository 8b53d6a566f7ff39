import type { ReactNode } from 'react';
import { useLocale } from '../../context/settings';
import type { ShownLine } from '../../documents/tables/roles/outline';
import { ExpandingRow } from '../fields/ExpandingRow';
import { AppText, LinkButton } from '../layout';
import { LineEditor } from './LineEditor';
import type { TableState } from './useTableChoices';

interface TableLineProps {
  state: TableState;
  row: ShownLine;
  /** What the children show, for screen readers. */
  words: string;
  cautions?: string[];
  isTaken: boolean;
  /** Absent where only a correction can bring the line in. */
  onTake?(isTaken: boolean): void;
  children: ReactNode;
}

/** A line of the file, read or skipped, which opens to be put right. */
export function TableLine({ state, row, words, cautions = [], isTaken, onTake, children }: TableLineProps) {
  const { t } = useLocale();
  const { line } = row;
  const isOpen = line === state.openLine;
  const isCorrected = state.choices.corrections?.[line] !== undefined;
  const marks = isCorrected ? [t('table.corrected'), ...cautions] : cautions;
  return (
    <>
      <ExpandingRow
        number={line}
        label={`${t('table.line', { line: String(line) })}: ${[words, ...marks].join('; ')}`}
        isOpen={isOpen}
        onToggle={() => state.toggleLine(line)}
      >
        {children}
        {marks.length > 0 && (
          <AppText kind="badge" colour={cautions.length > 0 ? 'amber' : 'blue'}>
            {marks.join(' · ')}
          </AppText>
        )}
      </ExpandingRow>
      {isOpen && (
        <LineEditor state={state} row={row}>
          {isCorrected && (
            <LinkButton icon="restore" label={t('table.restore')} onPress={() => state.restoreLine(line)} />
          )}
          {onTake && (
            <LinkButton
              icon={isTaken ? 'playlist-remove' : 'playlist-plus'}
              label={t(isTaken ? 'table.leaveLineOut' : 'table.takeBack')}
              onPress={() => onTake(!isTaken)}
            />
          )}
        </LineEditor>
      )}
    </>
  );
}
