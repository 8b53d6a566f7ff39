import type { reconciliation as english } from '../en/reconciliation';
import type { Translation } from '../translation';

export const reconciliation: Translation<typeof english> = {};
