import { Refusal } from '../core/refusal';

/** A file that can be read in pieces, wherever it lives. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Refuses an oversized file before a byte of it is read. */
export function checkSize({ size }: Pick<ByteSource, 'size'>, limitBytes: number): void {
  if (size > limitBytes) throw new Refusal({ id: 'fileTooLarge', limitBytes });
}
