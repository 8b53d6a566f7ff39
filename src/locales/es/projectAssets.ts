import type { projectAssets as english } from '../en/projectAssets';
import type { Translation } from '../translation';

export const projectAssets: Translation<typeof english> = {};
