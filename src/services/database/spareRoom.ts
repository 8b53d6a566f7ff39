import { columnOf, type Connection } from './connection';

const SPARE_FILE = 'spare.db';

/** In kilobytes, and in the order of their taking: small ones first, so that a nearly full disk yields some. */
const DELETION_PIECES = [256, 256, 512];
/** Enough for one valuation with all its photos. */
const EXPORT_PIECE = 7168;

/**
 * Disk space that is set aside for the day when the disk is full. SQLite must add to its log in order to
 * delete, and an export is a new file. The space is a second database of zeros, which shrinks without a
 * journal and so needs no room to do it. Nothing here fails: a task that lacks room says so itself.
 */
export function spareRoom(db: Connection) {
  let isWhole = false;

  async function run(sql: string): Promise<boolean> {
    try {
      const [path] = await columnOf(db, "SELECT file FROM pragma_database_list WHERE name = 'main'");
      await db.runAsync('ATTACH ? AS spare', [path!.replace(/[^/]*$/, SPARE_FILE)]);
      await db.execAsync(sql).finally(() => db.execAsync('DETACH spare'));
      return true;
    } catch {
      return false;
    }
  }

  return {
    /** Takes as many of the missing pieces as fit. The first start waits for it, so its pages are the largest. */
    async take(): Promise<void> {
      const inserts = [...DELETION_PIECES, EXPORT_PIECE].map(
        (size, id) => `INSERT OR IGNORE INTO spare.pieces VALUES (${id}, zeroblob(${size * 1024}))`,
      );
      isWhole ||= await run(
        `PRAGMA spare.page_size = 65536; PRAGMA spare.auto_vacuum = FULL;
         CREATE TABLE IF NOT EXISTS spare.pieces (id INTEGER PRIMARY KEY, zeros BLOB); ${inserts.join(';')}`,
      );
    },

    /** An export leaves what a deletion needs. */
    async giveUp(purpose: 'deletion' | 'export'): Promise<void> {
      isWhole = false;
      const kept = purpose === 'export' ? DELETION_PIECES.length : 0;
      await run(`PRAGMA spare.journal_mode = OFF; DELETE FROM spare.pieces WHERE id >= ${kept}`);
    },
  };
}
