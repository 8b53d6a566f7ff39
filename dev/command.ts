import { openSync, readSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { Refusal } from '../src/core/refusal';
import type { ByteSource } from '../src/documents/byteSource';
import { describeError } from '../src/locales/describeError';
import type { Locale } from '../src/locales/locale';

/** npm runs scripts in the project's folder, so paths are taken from where the command was typed. */
export const userPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

export function fileSource(path: string): ByteSource {
  const descriptor = openSync(path, 'r');
  return {
    size: statSync(path).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
  };
}

/** Prints what the command gives, or its refusal on standard error with exit status 1. */
export function runCommand(command: () => Promise<string>, locale: () => Locale): void {
  command().then(console.log, (error: Error) => {
    console.error(error instanceof Refusal ? describeError(error, locale()) : error.message);
    process.exitCode = 1;
  });
}
