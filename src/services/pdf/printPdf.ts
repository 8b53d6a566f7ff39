import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Refusal } from '../../core/refusal';
import type { PaperSize } from '../../core/settings';
import { PAGE_MARGIN, PAPER } from '../../documents/report/paper';
import type { OutgoingFile } from '../outgoing';
import { outgoingFileOf } from '../outgoingFileOf';

/** expo-print never answers when its hidden web view fails to finish loading. */
const PRINT_TIMEOUT_MS = 60_000;

export interface PrintedPdf {
  file: OutgoingFile;
  base64: string;
}

/** Prints the report to a PDF under a readable name, since expo-print names its own by a UUID. */
export async function printPdf(html: string, paperSize: PaperSize, name: string): Promise<PrintedPdf> {
  let timer: ReturnType<typeof setTimeout>;
  const { uri } = await Promise.race([
    // iOS takes its margins from here, and Android from the page's own @page rule.
    printToFileAsync({
      html,
      ...PAPER[paperSize],
      margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
      textZoom: 100,
    }),
    new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new Refusal({ id: 'printTimedOut' })), PRINT_TIMEOUT_MS);
    }),
  ]).finally(() => clearTimeout(timer));

  const printed = new File(uri);
  try {
    return { file: await outgoingFileOf(await printed.bytes(), name, 'pdf'), base64: await printed.base64() };
  } finally {
    await printed.delete();
  }
}
