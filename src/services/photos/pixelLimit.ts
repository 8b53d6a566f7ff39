import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import type { Size } from './photoStore';

const FILL = 0xff;
/** The markers from C0 to CF open a frame, save these three. */
const NOT_FRAMES = [0xc4, 0xc8, 0xcc];

/** Megapixels are rounded as cameras state them: 8192 × 6144 is 50. */
export function checkPixels({ width, height }: Size): void {
  if (Math.round((width * height) / 1e6) > LIMITS.pictureMegapixels)
    throw new Refusal({ id: 'tooManyPixels' });
}

/** Checks the size that a JPEG's header states, and decodes no more of the base64 than leads there. */
export function checkJpegPixels(base64: string): void {
  function byteAt(offset: number) {
    const group = Math.floor(offset / 3) * 4;
    return atob(base64.slice(group, group + 4)).charCodeAt(offset % 3);
  }
  const wordAt = (offset: number) => byteAt(offset) * 256 + byteAt(offset + 1);

  for (let at = 2; byteAt(at) === FILL;) {
    const marker = byteAt(at + 1);
    if (marker >> 4 === 0xc && !NOT_FRAMES.includes(marker))
      return checkPixels({ height: wordAt(at + 5), width: wordAt(at + 7) });
    at += marker === FILL ? 1 : 2 + wordAt(at + 2);
  }
}
