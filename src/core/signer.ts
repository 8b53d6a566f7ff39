import { APPRAISER_FIELDS, NO_APPRAISER, type Appraiser } from './settings';
import type { Report } from './valuation';

/** The signer's own fields out of Settings, or null while they are all blank. */
export function namedSigner(settings: Appraiser): Appraiser | null {
  const entries = Object.values(APPRAISER_FIELDS).map(
    ({ key, blank }) => [key, settings[key] ?? blank] as const,
  );
  return entries.some(([, text]) => text?.trim()) ? (Object.fromEntries(entries) as Appraiser) : null;
}

/**
 * Whom documents print, with their firm's logo and contact details: for a draft this device's signer, and
 * otherwise the one on record, on any device.
 */
export const signerOf = ({ status, signer }: Report, device: Appraiser): Appraiser =>
  status === 'draft' ? device : (signer ?? NO_APPRAISER);
