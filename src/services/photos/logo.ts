import { LIMITS } from '../../core/limits';
import { needingRoom } from '../fullDisk';
import { encodePng } from './encode';
import { openGallery } from './gallery';
import { discardTemporary } from './photoFiles';

/** A PNG, since Android would turn a JPEG's transparent ground black. A busy picture shrinks until it fits. */
async function encodeLogo(address: string, longEdge: number): Promise<string> {
  const base64 = await encodePng(address, longEdge);
  return base64.length <= LIMITS.logoLength ? base64 : encodeLogo(address, Math.floor(longEdge * 0.8));
}

/** The picture that the user picks from the gallery, small enough to keep in Settings. Null if they cancel. */
export async function chooseLogo(): Promise<string | null> {
  const { assets } = await needingRoom(openGallery);
  const address = assets?.[0]?.uri;
  if (!address) return null;
  try {
    return await encodeLogo(address, LIMITS.logoEdgePixels);
  } finally {
    await discardTemporary(address).catch(() => undefined);
  }
}
