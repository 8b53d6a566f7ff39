import type { register as english } from '../en/register';
import type { Translation } from '../translation';

export const register: Translation<typeof english> = {};
