import type { visit as english } from '../en/visit';
import type { Translation } from '../translation';

export const visit: Translation<typeof english> = {};
