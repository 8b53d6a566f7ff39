import type { ByteSource } from '../../src/documents/byteSource';

/** Base64 of bytes that pass for a JPEG, and spell out the seed. */
export const jpegLike = (seed: string | number, length = 60): string =>
  btoa(
    `\xff\xd8\xff\xe0${''.padEnd(length, `photo ${encodeURI(String(seed)).replaceAll('%20', ' ')}`)}\xff\xd9`,
  );

export function sourceOf(content: string | Uint8Array): ByteSource {
  const bytes = new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}
