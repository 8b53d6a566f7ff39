import { takingTurns } from '../inTurn';
import { encodeJpeg } from './encode';
import { photoFiles } from './photoFiles';
import { thumbnailUriOf } from './photoStore';

const THUMBNAIL_EDGE = 400;

const inTurn = takingTurns();

async function makeThumbnail(uri: string, small: string): Promise<void> {
  const original = await photoFiles.addressOf(uri);
  if (!original || (await photoFiles.has(small))) return;
  let isWanted = false;
  try {
    await photoFiles.write(small, await encodeJpeg(original, THUMBNAIL_EDGE));
    // The photo may have been deleted meanwhile.
    isWanted = await photoFiles.has(uri);
  } finally {
    if (!isWanted) await photoFiles.remove(small);
  }
}

/** A thumbnail is made when first shown, so that importing thousands of photos decodes none of them. */
export async function thumbnailAddress(uri: string): Promise<string | null> {
  const small = thumbnailUriOf(uri);
  if (!(await photoFiles.has(uri))) return null;
  if (!(await photoFiles.has(small))) await inTurn(() => makeThumbnail(uri, small));
  return photoFiles.addressOf(small);
}
