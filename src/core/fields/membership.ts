import { LIMITS } from '../limits';
import { fieldsOf, figure, flag, id, line, longText, orNull, preset, result, rows } from './field';
import { changes } from './history';

/** What a valuation gains as an asset of a project. Its other amounts are for one unit. */
export const MEMBERSHIP_FIELDS = fieldsOf('valuation', {
  projectId: orNull(id()),
  classId: orNull(id()),
  /** Orders the project's assets. */
  position: result(),
  tag: line(),
  /** Blank is 1. */
  quantity: figure({ above: 0 }),
  /** For the whole line. It is printed, and never used. */
  bookValue: figure({ unit: 'money' }),
  sighting: preset(['unchecked', 'found', 'missing', 'excluded']),
  exclusionReason: line({ label: 'reason' }),
  inRegister: { ...flag(), blank: true },
  /** What its line of the register held when it was last imported, so that another import can tell what was edited since. */
  asImported: orNull(longText()),
  /** The assets that took some of its quantity. */
  splitInto: rows(fieldsOf('splitInto', { id: id() }), LIMITS.assets),
  changes,
});
