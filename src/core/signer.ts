import { NO_APPRAISER, type Appraiser } from './settings';
import type { Valuation } from './valuation';

/** The signer's own fields out of Settings, or null while they are all blank. */
export function namedSigner({
  appraiserName,
  appraiserTitle,
  firm,
  licenceNumber,
}: Appraiser): Appraiser | null {
  const signer = { appraiserName, appraiserTitle, firm, licenceNumber };
  return Object.values(signer).some((text) => text.trim()) ? signer : null;
}

/** Whom documents print: for a draft this device's signer, and otherwise the one on record, on any device. */
export const signerOf = ({ status, signer }: Valuation, device: Appraiser): Appraiser =>
  status === 'draft' ? device : (signer ?? NO_APPRAISER);
