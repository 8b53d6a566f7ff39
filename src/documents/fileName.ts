import { splitTitle } from '../core/titleMarks';

const MAX_STEM_LENGTH = 60;

/** A readable name that every file system takes: "Peritia Toyota Hilux SR 2019 2026-11-03.pdf". */
export function fileNameFor(title: string, day: string, extension: string): string {
  const stem = splitTitle(title)
    .name.normalize('NFC')
    .replace(/[^A-Za-z0-9À-ÖØ-öø-ɏ()_-]+/g, ' ')
    .slice(0, MAX_STEM_LENGTH)
    .trim();
  return `${['Peritia', stem, day].filter(Boolean).join(' ')}.${extension}`;
}
