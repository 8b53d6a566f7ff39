import type { ByteSource } from '../../src/documents/byteSource';

/** Base64 of bytes that pass for a JPEG, and spell out the seed. */
export const jpegLike = (seed: string | number, length = 60): string =>
  Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
    Buffer.alloc(length, `photo ${seed}`),
    Buffer.from([0xff, 0xd9]),
  ]).toString('base64');

export function sourceOf(content: string | Uint8Array): ByteSource {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}
