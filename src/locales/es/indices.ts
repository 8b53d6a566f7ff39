import type { indices as english } from '../en/indices';
import type { Translation } from '../translation';

export const indices: Translation<typeof english> = {};
