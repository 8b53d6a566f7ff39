import { asComplete } from '../../core/lifecycle';
import type { Appraiser } from '../../core/settings';
import { upgradedFromFirst } from '../../documents/exchange/upgrade';
import { columnOf, type Connection } from './connection';
import { TABLES } from './tables';
import { inBatches, readValuations, writeValuations } from './valuationRows';

/**
 * Adds the newer fields' columns, and writes schema 1's valuations again: upgraded, with today's search
 * keys, and with this device's signer in the complete ones.
 */
export async function upgradeRows(
  db: Connection,
  storedVersion: number,
  deviceSigner: Appraiser,
): Promise<void> {
  for (const table of Object.values(TABLES)) await table.addMissingColumns(db);
  if (storedVersion !== 1) return;
  for (const ids of await inBatches(db, await columnOf(db, 'SELECT id FROM valuations'))) {
    const batch = await readValuations(db, ids);
    await writeValuations(
      db,
      batch.map((stored) => ({
        stored,
        valuation: upgradedFromFirst(
          stored.status === 'complete' ? asComplete(stored, deviceSigner) : stored,
        ),
      })),
    );
  }
}
