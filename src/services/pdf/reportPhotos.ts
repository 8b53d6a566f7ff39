import type { AssetPhoto } from '../../core/valuation';
import { photoFiles } from '../photos/photoFiles';
import { scaledPhoto } from './scaledPhoto';

/** A report is sent by mail or chat, so its photos together stay within this. */
const REPORT_PHOTO_BYTES = 4 * 1024 * 1024;
const PRINT_EDGE = 1000;

/** The photos whose files are there, as base64 by id. One that would take more than its share is made smaller. */
export async function reportPhotos(photos: AssetPhoto[]): Promise<Map<string, string>> {
  // The lead photo is printed twice.
  const share = REPORT_PHOTO_BYTES / (photos.length + 1);
  const found = new Map<string, string>();
  for (const { id, localUri } of photos) {
    const size = await photoFiles.sizeOf(localUri);
    if (!size) continue;
    const smaller = size > share && (await scaledPhoto(localUri, PRINT_EDGE).catch(() => null));
    found.set(id, smaller || (await photoFiles.read(localUri)));
  }
  return found;
}
