import { asBytes, FILE_KINDS, type FileKind, type OutgoingFile } from './outgoing';

const DOWNLOAD_START_MS = 60_000;

/** A browser has no share sheet for these files, so they are downloaded. */
export async function startOutgoingFile(name: string, kind: FileKind): Promise<OutgoingFile> {
  // The browser gathers the stream into a Blob outside the page's own memory.
  const { readable, writable } = new TransformStream<Uint8Array>();
  const gathered = new Response(readable, { headers: { 'Content-Type': FILE_KINDS[kind].mimeType } }).blob();
  gathered.catch(() => undefined);
  const writer = writable.getWriter();

  return {
    name,
    write: (content) => writer.write(asBytes(content)),
    async close() {
      await writer.close();
      await gathered;
    },
    discard: () => writer.abort(),
    async share() {
      const href = URL.createObjectURL(await gathered);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
      return 'downloading';
    },
  };
}
