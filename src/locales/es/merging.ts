import type { merging as english } from '../en/merging';
import type { Translation } from '../translation';

export const merging: Translation<typeof english> = {};
