import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Checkpoint } from '../../core/checkpoint';
import { Refusal } from '../../core/refusal';
import type { PaperSize } from '../../core/settings';
import { PAGE_MARGIN, PAPER } from '../../documents/report/paper';
import { freshId } from '../device';
import { needingRoom } from '../fullDisk';
import { takingTurns } from '../inTurn';
import type { OutgoingFile } from '../outgoing';
import { outgoingFileOf } from '../outgoingFileOf';

/** How long each attempt is given, since expo-print never answers when its hidden web view fails to load. */
const ATTEMPTS_MS = [30_000, 60_000];

export interface PrintedPdf {
  file: OutgoingFile;
  base64: string;
}

async function usingUp<Result>(file: File, task: (file: File) => Promise<Result>): Promise<Result> {
  try {
    return await task(file);
  } finally {
    if (file.exists) await file.delete();
  }
}

/** Gives the PDF's bytes, and leaves no file behind. */
async function printPart(html: string, paperSize: PaperSize): Promise<Uint8Array> {
  for (const patience of ATTEMPTS_MS) {
    // iOS takes its margins from here, and Android from the page's own @page rule.
    const printing = printToFileAsync({
      html,
      ...PAPER[paperSize],
      margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
      textZoom: 100,
    }).then(({ uri }) => usingUp(new File(uri), (file) => file.bytes()));
    let timer: ReturnType<typeof setTimeout>;
    const bytes = await Promise.race([
      printing,
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), patience);
      }),
    ]).finally(() => clearTimeout(timer));
    if (bytes) return bytes;
  }
  throw new Refusal({ id: 'printTimedOut' });
}

/** By way of a file, so that native code, and not JavaScript, encodes the megabytes. */
const base64Of = (bytes: Uint8Array) =>
  usingUp(new File(Paths.cache, `${freshId()}.pdf`), async (file) => {
    await file.create();
    await file.write(bytes);
    return file.base64();
  });

/** Two prints at once can hang on Android, so each waits for the one before. */
const inTurn = takingTurns();

/**
 * Prints a report, whole or in parts, to one PDF under a readable name, since expo-print names its own by a
 * UUID. The checkpoint follows the joining of the parts.
 */
export const printPdf = (
  report: string | AsyncIterable<string>,
  paperSize: PaperSize,
  name: string,
  checkpoint?: Checkpoint,
): Promise<PrintedPdf> =>
  inTurn(() =>
    needingRoom(async () => {
      const { stampPages, withBlankMargins, withStampPage } =
        await import('../../documents/report/stampPages');
      const printed: Uint8Array[] = [];
      for await (const html of typeof report === 'string' ? [report] : report)
        printed.push(
          await printPart(printed.length === 0 ? withStampPage(html) : withBlankMargins(html), paperSize),
        );
      const stamped = await stampPages(printed[0]!, printed.splice(1), checkpoint);
      return { base64: await base64Of(stamped), file: await outgoingFileOf(stamped, name, 'pdf') };
    }),
  );
