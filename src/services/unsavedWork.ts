import type { Valuation } from '../core/valuation';

/** A phone lets the app finish its save on the way to the background, so nothing is set aside there. */
export const setAsideOnClosing: (unsaved: () => Valuation | undefined) => void = () => undefined;

export const takeSetAside = (): Valuation | null => null;
