import { fitLine } from '../../../core/text';
import { anyOf, wordsOf } from '../words';
import type { Run } from './types';

const TITLE = /^(?:series title|title|t[ií]tulo)\s*:[:\s]*(.+)/is;
const SOURCE = /^(?:sources?|fuentes?|fontes?)\s*:[:\s]*(.+?)\.?$/is;
export const INDEX = anyOf(
  'index indexes indices? price prices precios precos cpi ppi hicp ipca? inpc inpp ipp',
);
const GENERIC =
  /^(?:(?:obs|observation|numero|number|value|valor|total|index|indice|dato|data|mes|month) ?)*$/;
const OFFICE = anyOf(`
  instituto banco bank bureau office statistics inegi banxico bls fred dane ine inei indec ons eurostat ibge
`);
const LONGEST_NAME = 100;

const oneLine = (text: string) => fitLine(text.replace(/\s+/g, ' ').trim());

/** The name in a line such as "Series Title: Machinery". */
export const namedIn = (line: string): string | undefined => TITLE.exec(line)?.[1];

/** Its own headings and, where they do not say what index it is, its table's title. */
export function nameOf({ name, titles }: Run, sheet: string): string {
  const own = name.split(' · ').filter((part) => !GENERIC.test(wordsOf(part)));
  const title = titles.find((text) => text.length <= LONGEST_NAME && INDEX.test(wordsOf(text)));
  const parts =
    title && !INDEX.test(wordsOf(own.join(' '))) ? [...own, title.split(/(?<=[a-z]{4})\. /)[0]] : own;
  return oneLine(titles.map(namedIn).find(Boolean) ?? (parts.join(' · ') || name || sheet));
}

/** What a sheet's notes give as its source, or else the office that they name. */
export const sourceIn = (notes: string[]): string =>
  oneLine(
    notes.map((note) => SOURCE.exec(note)?.[1]).find(Boolean) ??
      notes.find((note) => note.length <= LONGEST_NAME && OFFICE.test(wordsOf(note))) ??
      '',
  );
