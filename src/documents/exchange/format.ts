import { Refusal, type ExportCause } from '../../core/refusal';
import type { Settings } from '../../core/settings';

/** The format that is written. Every earlier one is still read. */
export const FORMAT_VERSION = 2;

/** An export is one JSON document with a record on each line, between these lines. */
export const openingLine = (
  exportedAt: string,
  settings: Settings | undefined,
  first: 'projects' | 'valuations',
): string =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, exportedAt, settings, [first]: [] }).slice(
    0,
    -CLOSING_LINE.length,
  );
export const VALUATIONS_LINE = '],"valuations":[';
export const PHOTOS_LINE = '],"photos":[';
export const CLOSING_LINE = ']}';

export const notAnExport = (cause: ExportCause, place?: string, limit?: number): Refusal =>
  new Refusal({ id: 'notAnExport', cause, place, limit });
