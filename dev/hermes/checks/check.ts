import { toBase64 } from '@exodus/bytes/base64.js';
import { Refusal } from '../../../src/core/refusal';
import { LANGUAGES, SETTINGS_FIELDS } from '../../../src/core/settings';
import { describeError } from '../../../src/locales/describeError';
import { localeFor } from '../../../src/locales/locale';
import type { Result } from '../compare';

export const LOCALES = LANGUAGES.flatMap((language) =>
  SETTINGS_FIELDS.decimalSep.options.map((decimalSep) => localeFor(language, decimalSep)),
);
export const SPANISH = localeFor('es', ',');

/** Keeps what JSON would lose. */
function spelledOut(_: string, value: unknown): unknown {
  if (value instanceof Map || value instanceof Set) return [...value];
  if (typeof value !== 'number') return value;
  return Object.is(value, -0) ? '-0' : Number.isFinite(value) ? value : String(value);
}

const contentOf = (value: unknown) =>
  value instanceof Uint8Array
    ? { base64: toBase64(value) }
    : { text: typeof value === 'string' ? value : JSON.stringify(value ?? null, spelledOut) };

/** Prints what a task gives or throws, for the other engine's to be held against. */
export async function check(name: string, task: () => unknown): Promise<void> {
  let result: Result;
  try {
    result = { name, ...contentOf(await task()) };
  } catch (error) {
    result = { name, error: (error as Error).stack ?? String(error) };
  }
  console.log(JSON.stringify(result));
}

/** For input that the app may decline, whose refusal is then the result. */
export const orRefusal = (task: () => unknown) => async () => {
  try {
    return await task();
  } catch (error) {
    if (error instanceof Refusal) return describeError(error, SPANISH);
    throw error;
  }
};
