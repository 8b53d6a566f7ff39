import type { TableQuestion } from '../../documents/tables/choices';
import type { ShownLine, TableOutline } from '../../documents/tables/roles/outline';
import type { skips } from '../../locales/en/skips';

export interface SkippedLine extends ShownLine {
  reason: keyof typeof skips.skip;
  canTakeBack: boolean;
  /** The `index` of the column whose cell is at fault. */
  column?: number;
}

/** What any kind of table gives to its preview. */
export interface TableReading<Role extends string = string> extends TableOutline<Role> {
  questions: TableQuestion[];
  rows: ShownLine[];
  skipped: SkippedLine[];
  heads: SkippedLine[];
  /** The rows that are not left out. */
  takenCount: number;
}
