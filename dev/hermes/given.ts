import type { SqlJsStatic } from 'sql.js';

/** Hermes's command line takes no arguments and reads no files, so both are built into a program. */
export interface Inputs {
  args: string[];
  /** Base64, by path. */
  files: Record<string, string>;
}

export const { given } = globalThis as unknown as { given: Inputs & { initSqlJs(): Promise<SqlJsStatic> } };

export const pathsLike = (pattern: RegExp): string[] =>
  Object.keys(given.files).filter((path) => pattern.test(path));

export function bytesAt(path: string): Uint8Array {
  const text = atob(given.files[path]!);
  return new Uint8Array(text.length).map((_, i) => text.charCodeAt(i));
}
