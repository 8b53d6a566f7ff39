import { fromBase64 } from '@exodus/bytes/base64.js';
import { photoFiles } from '../photos/photoFiles';
import { JPEG_QUALITY, sizeWithin } from '../photos/photoStore';

/** A bitmap can be freed at once. A browser keeps each image that it has loaded, and a report may load thousands. */
export async function scaledPhoto(localUri: string, longEdge: number): Promise<string | null> {
  if (!(await photoFiles.has(localUri))) return null;
  const jpeg = new Blob([fromBase64(await photoFiles.read(localUri))]);
  const bitmap = await createImageBitmap(jpeg).catch(() => null);
  if (!bitmap) return null;
  const canvas = Object.assign(document.createElement('canvas'), sizeWithin(bitmap, longEdge));
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const address = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  canvas.width = 0;
  return address.split(',')[1]!;
}
