import type { projectWorkbook as english } from '../en/projectWorkbook';
import type { Translation } from '../translation';

export const projectWorkbook: Translation<typeof english> = {};
