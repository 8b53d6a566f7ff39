import type { costs as english } from '../en/costs';
import type { Translation } from '../translation';

export const costs: Translation<typeof english> = {};
