import type { rates as english } from '../en/rates';
import type { Translation } from '../translation';

export const rates: Translation<typeof english> = {};
