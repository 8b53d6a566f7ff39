import type { inheritance as english } from '../en/inheritance';
import type { Translation } from '../translation';

export const inheritance: Translation<typeof english> = {};
