import type { opening as english } from '../en/opening';
import type { Translation } from '../translation';

export const opening: Translation<typeof english> = {};
