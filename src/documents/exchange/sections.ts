import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import { checkSize, type ByteSource } from '../byteSource';
import { CLOSING_LINE, FORMAT_VERSION, notAnExport, PHOTOS_LINE, VALUATIONS_LINE } from './format';

const PIECE_BYTES = 256 * 1024;

/** A parsed record that has not been checked yet. */
export interface RawRecord {
  section: 'settings' | 'projects' | 'valuations' | 'photos';
  index: number;
  data: unknown;
  /** That of its file. */
  formatVersion: number;
  progress: number;
}

function parse(text: string, cause: 'notJson' | 'cutOff' | 'rewrittenLargeFile'): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw notAnExport(cause);
  }
}

/** Fatal, so that a file re-saved in another encoding is refused and no name is silently garbled. */
function decoder() {
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  return (bytes: Uint8Array, stream = false) => {
    try {
      return utf8.decode(bytes, { stream });
    } catch {
      throw notAnExport('notJson');
    }
  };
}

const isVersion = (value: unknown): value is number => Number.isInteger(value) && (value as number) >= 1;

function sectionsOf(document: unknown) {
  const {
    formatVersion,
    settings,
    projects = [],
    valuations,
    photos = [],
  } = (document ?? {}) as Record<string, unknown>;
  if (isVersion(formatVersion) && formatVersion > FORMAT_VERSION) throw new Refusal({ id: 'newerExport' });
  if (formatVersion === undefined || !Array.isArray(valuations)) throw notAnExport('foreign');
  if (!isVersion(formatVersion)) throw notAnExport('badField', 'formatVersion');
  if (!Array.isArray(projects)) throw notAnExport('badField', 'projects');
  if (!Array.isArray(photos)) throw notAnExport('badField', 'photos');
  return {
    formatVersion,
    settings: settings === undefined || settings === null ? [] : [settings],
    projects: projects as unknown[],
    valuations: valuations as unknown[],
    photos: photos as unknown[],
  };
}

async function wholeDocument(source: ByteSource): Promise<RawRecord[]> {
  const text = decoder()(await source.read(0, source.size)).trim();
  if (text === '') throw notAnExport('empty');
  const document = parse(text, text.startsWith('{') ? 'cutOff' : 'notJson');
  const { formatVersion, ...sections } = sectionsOf(document);
  return (['settings', 'projects', 'valuations', 'photos'] as const)
    .flatMap((section) => sections[section].map((data, index) => ({ section, index, data, formatVersion })))
    .map((record, i, all) => ({ ...record, progress: (i + 1) / all.length }));
}

async function* linesOf(source: ByteSource): AsyncGenerator<{ line: string; progress: number }> {
  const decode = decoder();
  let unfinished = '';
  for (let offset = 0; offset < source.size; offset += PIECE_BYTES) {
    const isLast = offset + PIECE_BYTES >= source.size;
    const lines = decode(await source.read(offset, PIECE_BYTES), !isLast).split('\n');
    lines[0] = unfinished + lines[0];
    if (lines[0].length > LIMITS.exportLineBytes) throw notAnExport('rewrittenLargeFile');
    if (!isLast) unfinished = lines.pop()!;
    for (const line of lines) yield { line: line.trim(), progress: offset / source.size };
  }
}

async function* lineByLine(source: ByteSource): AsyncGenerator<RawRecord> {
  let section: 'opening' | RawRecord['section'] | 'closed' = 'opening';
  let index = 0;
  let formatVersion = FORMAT_VERSION;
  for await (const { line, progress } of linesOf(source)) {
    if (line === '') continue;
    if (section === 'closed') throw notAnExport('notJson');
    if (section === 'opening') {
      if (!line.endsWith('[')) throw notAnExport('rewrittenLargeFile');
      section = /"projects"\s*:\s*\[$/.test(line) ? 'projects' : 'valuations';
      const rest = section === 'projects' ? VALUATIONS_LINE + CLOSING_LINE : CLOSING_LINE;
      const opening = sectionsOf(parse(line + rest, 'rewrittenLargeFile'));
      if (opening.projects.length + opening.valuations.length + opening.photos.length > 0)
        throw notAnExport('rewrittenLargeFile');
      formatVersion = opening.formatVersion;
      for (const data of opening.settings)
        yield { section: 'settings', index, data, formatVersion, progress };
    } else if (line === CLOSING_LINE) {
      section = 'closed';
    } else if (line === (section === 'projects' ? VALUATIONS_LINE : PHOTOS_LINE)) {
      section = line === PHOTOS_LINE ? 'photos' : 'valuations';
      index = 0;
    } else {
      const data = parse(line.endsWith(',') ? line.slice(0, -1) : line, 'cutOff');
      yield { section, index: index++, data, formatVersion, progress };
    }
  }
  if (section !== 'closed') throw notAnExport('cutOff');
}

/**
 * Gives a way to go through a file's records, photos last, as often as needed. A small file is
 * parsed whole, however it was re-saved; a large one is read a line at a time, and never held in memory.
 */
export async function openRecords(
  source: ByteSource,
): Promise<() => Iterable<RawRecord> | AsyncIterable<RawRecord>> {
  checkSize(source, LIMITS.exportFileBytes);
  if (source.size > LIMITS.resavedExportBytes) return () => lineByLine(source);
  const records = await wholeDocument(source);
  return () => records;
}
