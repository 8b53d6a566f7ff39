import { fold } from '../../../core/text';
import { remembering } from '../lists';
import type { RegisterRow } from './types';

/** Equal for names that differ only in case, accents or a closing full stop. */
export const classKey = remembering((name) => fold(name).trim().replace(/\.$/, ''));

/** Each row's class, as the file first spells it. Empty where it has none. */
export function classNamesOf(rows: RegisterRow[]): string[] {
  const spellings = new Map<string, string>();
  return rows.map(({ values: { class: name = '' } }) => {
    const key = classKey(name);
    if (!spellings.has(key)) spellings.set(key, name);
    return spellings.get(key)!;
  });
}
