import { LIMITS } from '../../core/limits';

/** Whether the text is strict base64, as a phone's decoder needs it, of a file that has not been cut short. */
const isWhole =
  (start: string, end: string) =>
  (base64: string): boolean => {
    try {
      const bytes = atob(base64);
      const isStrict = Math.ceil(bytes.length / 3) * 4 === base64.length;
      return isStrict && bytes.startsWith(start) && bytes.lastIndexOf(end) > 0;
    } catch {
      return false;
    }
  };

export const isJpeg = isWhole('\xff\xd8\xff', '\xff\xd9');
const isPng = isWhole('\x89PNG\r\n\x1a\n', 'IEND');

/** A PNG no larger than the app makes one. A few kilobytes can state a size that no phone could decode. */
export function isLogo(base64: string): boolean {
  if (!isPng(base64)) return false;
  const header = atob(base64.slice(0, 32));
  const sideAt = (offset: number) =>
    [...header.slice(offset, offset + 4)].reduce((side, byte) => side * 256 + byte.charCodeAt(0), 0);
  return Math.max(sideAt(16), sideAt(20)) <= LIMITS.logoEdgePixels;
}
