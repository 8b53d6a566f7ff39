import type { projectReport as english } from '../en/projectReport';
import type { Translation } from '../translation';

export const projectReport: Translation<typeof english> = {};
