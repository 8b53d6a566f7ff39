import { Refusal } from '../../core/refusal';
import { encodeJpeg } from '../photos/encode';
import { photoFiles } from '../photos/photoFiles';

/** A stored photo as base64, no longer than `longEdge` on either side. Null if it is gone or damaged. */
export async function scaledPhoto(localUri: string, longEdge: number): Promise<string | null> {
  const address = await photoFiles.addressOf(localUri);
  if (!address) return null;
  return encodeJpeg(address, longEdge).catch((error: unknown) =>
    error instanceof Refusal && error.details.id === 'notAPicture' ? null : Promise.reject(error),
  );
}
