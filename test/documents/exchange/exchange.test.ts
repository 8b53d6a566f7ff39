import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { LIMITS } from '../../../src/core/limits';
import { withoutPresumedAnswers } from '../../../src/core/unconfirmed';
import { readExport } from '../../../src/documents/exchange/readExport';
import { openRecords } from '../../../src/documents/exchange/sections';
import { writeExport } from '../../../src/documents/exchange/writeExport';
import { fileNameFor } from '../../../src/documents/fileName';
import { describeError } from '../../../src/locales/describeError';
import { anyDraft, jpegLike, SEEDED } from '../../support/arbitraries';
import { casePath, english, pickup, readCase, sourceOf } from '../../support/cases';
import { near } from '../../support/near';

const withPhotos = (id, count) => ({
  ...pickup,
  id,
  photos: Array.from({ length: count }, (_, i) => ({
    id: `${id}-${i}`,
    caption: `View ${i} 🚜`,
    localUri: '',
  })),
});

async function exported(valuations, { photoLength = 60, isGone = () => false, ...job } = {}) {
  const parts = [];
  const { photosLeftOut } = await writeExport({
    valuations,
    exportedAt: '2026-11-03T16:00:00.000Z',
    photoBytes: async (photo) => (isGone(photo) ? null : photoLength + 6),
    photoBase64: async ({ id }) => jpegLike(id, photoLength),
    openPart() {
      const pieces = [];
      return { write: (text) => void pieces.push(text), close: () => void parts.push(pieces.join('')) };
    },
    ...job,
  });
  return { parts, text: parts[0], photosLeftOut };
}

async function imported(content) {
  const reader = await readExport(content.read ? content : sourceOf(content));
  const photos = {};
  await reader.check((id, base64) => (photos[id] = base64));
  const valuations = [];
  for await (const valuation of reader.valuations()) valuations.push(valuation);
  return { valuations, photos };
}

const refusalOf = (content) =>
  imported(content).then(
    () => 'imported',
    (error) => describeError(error, english),
  );

test('any draft survives export and import', async () => {
  await fc.assert(
    fc.asyncProperty(anyDraft, async (draft) => {
      expect((await imported((await exported([draft])).text)).valuations).toEqual([draft]);
    }),
    SEEDED,
  );
});

test('an export is one JSON document in format 2, with a record on each line', async () => {
  const { text } = await exported([withoutPresumedAnswers(pickup)]);
  const expected = { ...readCase('pickup.json'), formatVersion: 2 };
  expected.valuations[0].methodInputs.push({ method: 'comparison' });
  expect(near(JSON.parse(text), expected)).toMatchObject(expected);
  expect((await exported([withPhotos('a', 2), withPhotos('b', 1)])).text.trim().split('\n')).toHaveLength(
    3 + 2 + 3,
  );
});

test('results and status come from the inputs, whatever the file claims', async () => {
  const text = readFileSync(casePath('pickup.json'), 'utf8').replace(
    '"finalValue":395000.0',
    '"finalValue":1',
  );
  expect((await imported(text)).valuations).toEqual([pickup]);
  expect((await imported(text.replace('"condition":2', '"condition":null'))).valuations[0].status).toBe(
    'draft',
  );
});

test('a photo whose file is gone is left off the list', async () => {
  const { text, photosLeftOut } = await exported([withPhotos('a', 3)], { isGone: ({ id }) => id === 'a-1' });
  expect([photosLeftOut, Object.keys((await imported(text)).photos)]).toEqual([1, ['a-0', 'a-2']]);
});

test('a library too large for one file goes out in parts that each import alone', async () => {
  const library = ['a', 'b', 'c', 'd', 'e'].map((id) => withPhotos(id, 2));
  const { parts } = await exported(library, { partBytes: 100_000, photoLength: 10_000 });
  expect(parts.map((part) => Buffer.byteLength(part) <= 100_000)).toEqual([true, true, true]);
  expect((await Promise.all(parts.map(imported))).flatMap(({ valuations }) => valuations)).toEqual(library);
});

describe('a file', () => {
  let text;
  beforeAll(async () => ({ text } = await exported([withPhotos('a', 2)])));
  const reversed = (value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const edited = (change) => () => {
    const file = JSON.parse(text);
    change(file, file.valuations[0]);
    return JSON.stringify(file);
  };

  test.each([
    ['indented', () => JSON.stringify(JSON.parse(text), null, 2)],
    ['on one line', () => text.replaceAll('\n', '')],
    ['with a byte-order mark and CRLF', () => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['with its keys reordered', () => JSON.stringify(JSON.parse(text), (_, value) => reversed(value))],
    ['with its photos listed out of order', edited((_, valuation) => valuation.photos.reverse())],
  ])('re-saved %s imports the same', async (_, resave) => {
    expect(await imported(resave())).toEqual({
      valuations: [withPhotos('a', 2)],
      photos: { 'a-0': jpegLike('a-0'), 'a-1': jpegLike('a-1') },
    });
  });

  test.each([
    ['It is empty.', () => ' \n'],
    ['It is cut off or damaged.', () => text.slice(0, -20)],
    ['It is not valid JSON in UTF-8.', () => 'price,year\n1,2'],
    ['It is not valid JSON in UTF-8.', () => Buffer.from(text, 'latin1')],
    ['It has no format version or no list of valuations.', () => '{"name":"other"}'],
    ['It has no format version or no list of valuations.', () => 'null'],
    ['formatVersion is missing or not valid.', edited((file) => (file.formatVersion = '1'))],
    [
      'valuations[0].replacementValue is missing or not valid.',
      edited((_, v) => (v.replacementValue = '620000')),
    ],
    ['valuations[0].asset.type is missing or not valid.', edited((_, v) => (v.asset.type = 'boat'))],
    [
      'valuations[0].valuationDate is missing or not valid.',
      edited((_, v) => (v.valuationDate = '2026-02-30')),
    ],
    ['valuations[0].id is missing or not valid.', edited((_, v) => (v.id = '../../outside'))],
    ['valuations[0].title passes the limit of 200.', edited((_, v) => (v.title = 'x'.repeat(201)))],
    [
      'valuations[0].comparables[1].price passes the limit of 10,000,000,000,000.',
      edited((_, v) => (v.comparables[1].price = 1e13)),
    ],
    [
      'valuations[0].costLines passes the limit of 200.',
      edited((_, v) => (v.costLines = Array(201).fill(v.costLines[0]))),
    ],
    ['The id a appears twice.', edited((file, v) => file.valuations.push(v))],
    ['The photo a-1 is missing.', edited((file) => file.photos.pop())],
    ['The photo a-0 is not a whole JPEG.', edited((file) => (file.photos[0].base64 = btoa('\x89PNG....')))],
    [
      'The photo a-0 is not a whole JPEG.',
      edited((file) => (file.photos[0].base64 = file.photos[0].base64.slice(0, 40))),
    ],
    ['The photo a-0 is not a whole JPEG.', edited((file) => (file.photos[0].base64 += '"><b>'))],
  ])('is refused with its cause: %s', async (cause, content) => {
    expect(await refusalOf(content())).toBe(`File is not a valuation export. ${cause}`);
  });

  test('from a newer app asks for an update', async () => {
    expect(await refusalOf('{"formatVersion":3,"library":{}}')).toMatch(/Update the app/);
  });

  test('past the size limit is refused unread', async () => {
    const read = jest.fn();
    expect(await refusalOf({ size: LIMITS.exportFileBytes + 1, read })).toBe(
      'The file is larger than the limit of 1 GB.',
    );
    expect(read).not.toHaveBeenCalled();
  });
});

describe('a file above 25 MB', () => {
  const library = ['a', 'b', 'c', 'd', 'e'].map((id) => withPhotos(id, 10));
  let text;
  beforeAll(async () => ({ text } = await exported(library, { photoLength: 420_000 })));

  test('is read in small pieces', async () => {
    const source = sourceOf(`\uFEFF${text.replaceAll('\n', '\r\n')}`);
    const read = jest.spyOn(source, 'read');
    const { valuations, photos } = await imported(source);
    expect(valuations).toEqual(library);
    expect(Object.entries(photos).filter(([id, base64]) => base64 === jpegLike(id, 420_000))).toHaveLength(
      50,
    );
    expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(1e6);
  });

  test.each([1, 2])('gives each record its format, %i, as a small one does', async (version) => {
    for (const content of [text, (await exported([pickup])).text]) {
      const records = await openRecords(
        sourceOf(content.replace('"formatVersion":2', `"formatVersion":${version}`)),
      );
      const versions = new Set();
      for await (const { formatVersion } of records()) versions.add(formatVersion);
      expect([...versions]).toEqual([version]);
    }
  });

  test('has its settings checked, as a small one does', async () => {
    const settings = JSON.parse(readFileSync(casePath('../releases/1.0.0/settings.json'), 'utf8'));
    for (const valuations of [library, [pickup]]) {
      const file = (await exported(valuations, { photoLength: 420_000, settings })).text;
      const reader = await readExport(sourceOf(file));
      expect(await reader.check(() => undefined)).toMatchObject({
        valuationCount: valuations.length,
        settings,
      });
      expect(await refusalOf(file.replace('"paperSize":"', '"paperSize":"x'))).toMatch(
        'settings.paperSize is missing or not valid.',
      );
    }
  });

  test('is refused when cut off, or rewritten on one line', async () => {
    expect(await refusalOf(text.slice(0, text.lastIndexOf('\n]}')))).toMatch(/cut off/);
    expect(await refusalOf(text.replaceAll('\n', ''))).toMatch(/Above 25 MB.*under 8 MB/);
  });
});

test.each([
  ['Camión Ñandú 2019', 'Peritia Camión Ñandú 2019 2026-11-03.pdf'],
  ['../a/b\\c:*?"<>|%#\n🚜', 'Peritia a b c 2026-11-03.pdf'],
  ['', 'Peritia 2026-11-03.pdf'],
])('the title %j gives a safe, readable file name', (title, name) => {
  expect(fileNameFor(title, '2026-11-03', 'pdf')).toBe(name);
});
