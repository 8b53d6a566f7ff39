import { getDocumentAsync } from 'expo-document-picker';
import type { ByteSource } from '../documents/byteSource';

export const sourceOfFile = (file: File): ByteSource => ({
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

export async function withPickedFile<Result>(
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0]?.file;
  return file ? task(sourceOfFile(file)) : null;
}
