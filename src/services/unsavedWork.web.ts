import type { Valuation } from '../core/valuation';
import { fromRecord, toRecord } from '../documents/exchange/record';

const KEY = 'peritia.unsaved';

/** A closing page cannot wait for the database, so what is not saved yet goes where it can be written at once. */
export function setAsideOnClosing(unsaved: () => Valuation | undefined): void {
  addEventListener('pagehide', () => {
    const valuation = unsaved();
    if (valuation) localStorage.setItem(KEY, JSON.stringify(toRecord(valuation)));
  });
  // A page that the browser kept alive still has the work itself.
  addEventListener('pageshow', () => localStorage.removeItem(KEY));
}

export function takeSetAside(): Valuation | null {
  const json = localStorage.getItem(KEY);
  localStorage.removeItem(KEY);
  return json ? fromRecord(JSON.parse(json)) : null;
}
