import { asComplete } from '../../core/lifecycle';
import type { Appraiser } from '../../core/settings';
import { BATCH_SIZE } from '../transfer/pacing';
import { columnOf, type Connection } from './connection';
import { readValuations, writeValuations } from './valuationRows';

/** Writes schema 1's valuations again, with today's search keys, and this device's signer in the complete ones. */
export async function upgradeRows(db: Connection, deviceSigner: Appraiser): Promise<void> {
  const ids = await columnOf(db, 'SELECT id FROM valuations');
  for (let from = 0; from < ids.length; from += BATCH_SIZE) {
    const batch = await readValuations(db, ids.slice(from, from + BATCH_SIZE));
    await writeValuations(
      db,
      batch.map((stored) => ({
        stored,
        valuation: stored.status === 'complete' ? asComplete(stored, deviceSigner) : stored,
      })),
    );
  }
}
