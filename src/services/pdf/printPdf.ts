import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Refusal } from '../../core/refusal';
import type { PaperSize } from '../../core/settings';
import { PAGE_MARGIN, PAPER } from '../../documents/report/paper';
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

async function printToCache(html: string, paperSize: PaperSize): Promise<File> {
  for (const patience of ATTEMPTS_MS) {
    let timer: ReturnType<typeof setTimeout>;
    const answer = await Promise.race([
      // iOS takes its margins from here, and Android from the page's own @page rule.
      printToFileAsync({
        html,
        ...PAPER[paperSize],
        margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
        textZoom: 100,
      }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), patience);
      }),
    ]).finally(() => clearTimeout(timer));
    if (answer) return new File(answer.uri);
  }
  throw new Refusal({ id: 'printTimedOut' });
}

async function printAndStamp(html: string, paperSize: PaperSize, name: string): Promise<PrintedPdf> {
  const { stampPages, withStampPage } = await import('../../documents/report/stampPages');
  const printed = await printToCache(withStampPage(html), paperSize);
  try {
    const stamped = await stampPages(await printed.bytes());
    // Written back so that native code, and not JavaScript, encodes its megabytes for the preview.
    await printed.write(stamped);
    return { base64: await printed.base64(), file: await outgoingFileOf(stamped, name, 'pdf') };
  } finally {
    await printed.delete();
  }
}

/** Two prints at once can hang on Android, so each waits for the one before. */
const inTurn = takingTurns();

/** Prints the report to a PDF under a readable name, since expo-print names its own by a UUID. */
export const printPdf = (html: string, paperSize: PaperSize, name: string): Promise<PrintedPdf> =>
  inTurn(() => needingRoom(() => printAndStamp(html, paperSize, name)));
