import type { projectScreens as english } from '../en/projectScreens';
import type { Translation } from '../translation';

export const projectScreens: Translation<typeof english> = {};
