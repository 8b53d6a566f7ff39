import { shortened } from '../../core/text';
import type { Locale } from '../../locales/locale';
import type { TableReading } from './reading';

type Column = TableReading['columns'][number];

/** In characters. */
const SHOWN_LENGTH = { heading: 60, cell: 24, line: 120 };

export const columnName = ({ letter, heading }: Column, { t }: Locale): string =>
  heading ? `${letter} · ${shortened(heading, SHOWN_LENGTH.heading)}` : t('table.column', { letter });

export const firstCellsOf = ({ firstCells }: Column): string =>
  [...new Set(firstCells.map((cell) => shortened(cell, SHOWN_LENGTH.cell)))].join(' · ');

export const startOfLine = (text: string): string => shortened(text, SHOWN_LENGTH.line);
