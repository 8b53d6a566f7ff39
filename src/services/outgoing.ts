/** A file on its way to the user. */
export interface OutgoingFile {
  name: string;
  write(content: string | Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Removes an unfinished file. */
  discard(): Promise<void>;
  /** "offered" says only that the share sheet opened: neither platform tells whether the user cancelled. */
  share(): Promise<'offered' | 'kept' | 'downloading'>;
}

export const asBytes = (content: string | Uint8Array): Uint8Array =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;

export const FILE_KINDS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
} as const;

export type FileKind = keyof typeof FILE_KINDS;
