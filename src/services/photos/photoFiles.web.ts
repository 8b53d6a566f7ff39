import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { PhotoStore } from './photoStore';
import { checkJpegPixels } from './pixelLimit';

const store = createStore('peritia-photos', 'photos');

const stored = (uri: string) => get<string>(uri, store);

/** Photos are kept as base64, the form in which the encoder, the report and an export all take them. */
export const photoFiles: PhotoStore = {
  async write(uri, base64) {
    checkJpegPixels(base64);
    await set(uri, base64, store);
  },
  async read(uri) {
    const base64 = await stored(uri);
    if (!base64) throw new Error(`${uri} is gone`);
    return base64;
  },
  has: (uri) => store('readonly', async (photos) => (await promisifyRequest(photos.count(uri))) > 0),
  async sizeOf(uri) {
    const base64 = await stored(uri);
    return base64 ? (base64.length / 4) * 3 : null;
  },
  copy: async (from, to) => photoFiles.write(to, await photoFiles.read(from)),
  remove: (uri) => del(uri, store),
  async addressOf(uri) {
    const base64 = await stored(uri);
    return base64 ? `data:image/jpeg;base64,${base64}` : null;
  },
};

export const discardTemporary = async (address: string): Promise<void> => URL.revokeObjectURL(address);

/** A browser keeps nothing of a picture that it did not deliver. */
export const cameraLeftovers = async (): Promise<string[]> => [];
