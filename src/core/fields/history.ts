import { fieldsOf, line, longText, rows, type Values } from './field';

const CHANGE_FIELDS = fieldsOf('changes', {
  /** What was changed: a field, a row's field as `list/id/field`, or the row itself as `list/id/` when it was deleted. */
  of: longText(),
  /** Random, and shared by the edits that one device made between two exports. */
  stamp: line(),
});

/** Every edit that a record has had. A merge compares these, and never a clock. */
export const changes = rows(CHANGE_FIELDS, Infinity);

export type History = Values<typeof CHANGE_FIELDS>[];

/** What an asset has of its past once it is taken out of its project or into one. */
export const NO_HISTORY = { changes: [], splitInto: [] };
