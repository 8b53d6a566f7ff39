/** Where photos are kept, by `localUri`: the document folder on a phone, IndexedDB in a browser. */
export interface PhotoStore {
  /** Refuses a picture past the pixel limit, so that whatever is stored can be shown and printed. */
  write(uri: string, base64: string): Promise<void>;
  read(uri: string): Promise<string>;
  has(uri: string): Promise<boolean>;
  /** In bytes, or null when the file is gone. */
  sizeOf(uri: string): Promise<number | null>;
  copy(from: string, to: string): Promise<void>;
  /** Does nothing when the file is gone. */
  remove(uri: string): Promise<void>;
  /** An address that an image can load, or null when the file is gone. */
  addressOf(uri: string): Promise<string | null>;
}

export const photoUriFor = (name: string): string => `photos/${name}.jpg`;

export const thumbnailUriOf = (uri: string): string => uri.replace(/\.jpg$/, '.small.jpg');

export const JPEG_QUALITY = 0.7;

export interface Size {
  width: number;
  height: number;
}

/** The same shape, no longer than `longEdge` on either side. A picture is never enlarged. */
export function sizeWithin({ width, height }: Size, longEdge: number) {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}
