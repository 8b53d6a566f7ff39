import type { corrections as english } from '../en/corrections';
import type { Translation } from '../translation';

export const corrections: Translation<typeof english> = {};
