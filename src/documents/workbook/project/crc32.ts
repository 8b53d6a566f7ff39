const POLYNOMIAL = 0xedb88320;

const OF_BYTE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) remainder = (remainder >>> 1) ^ (remainder & 1 && POLYNOMIAL);
  return remainder;
});

/** The remainder of some bytes on their own: a ZIP file's CRC-32, without the inversions at its start and end. */
export function remainderOf(bytes: Uint8Array): number {
  let remainder = 0;
  for (let i = 0; i < bytes.length; i++)
    remainder = OF_BYTE[(remainder ^ bytes[i]!) & 255]! ^ (remainder >>> 8);
  return remainder;
}

const LONGEST_LEAP = 48;

/** What each value of each of a remainder's four bytes becomes after no zero bytes, after one, and so on. */
const LEAPS = [Int32Array.from({ length: 1024 }, (_, i) => (i & 255) << (8 * (i >> 8)))];
while (LEAPS.length <= LONGEST_LEAP)
  LEAPS.push(LEAPS.at(-1)!.map((remainder) => OF_BYTE[remainder & 255]! ^ (remainder >>> 8)));

/** The remainder of two stretches of bytes end to end, from that of each and the length of the second. */
export function joinedRemainder(first: number, second: number, length: number): number {
  let moved = first;
  for (let left = length; left > 0; left -= LONGEST_LEAP) {
    const leap = LEAPS[left < LONGEST_LEAP ? left : LONGEST_LEAP]!;
    moved =
      leap[moved & 255]! ^
      leap[256 + ((moved >> 8) & 255)]! ^
      leap[512 + ((moved >> 16) & 255)]! ^
      leap[768 + (moved >>> 24)]!;
  }
  return moved ^ second;
}
