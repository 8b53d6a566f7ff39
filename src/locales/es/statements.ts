import type { statements as english } from '../en/statements';
import type { Translation } from '../translation';

export const statements: Translation<typeof english> = {};
