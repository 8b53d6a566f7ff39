import { crc32, inflateRawSync } from 'node:zlib';
import * as fc from 'fast-check';
import { addLikeLines } from '../../../src/documents/workbook/project/likeLines';
import { SEEDED } from '../../support/arbitraries';

/** Checks the file against zlib's own inflating and CRC, and gives its compressed size. */
function packedSize(lines) {
  const chunks = [];
  let file;
  const zip = { add: (added) => (file = Object.assign(added, { ondata: (_, chunk) => chunks.push(chunk) })) };
  const writer = addLikeLines(zip, 'sheet.xml');
  lines.forEach(writer.write);
  writer.end();
  const [packed, whole] = [Buffer.concat(chunks), Buffer.from(lines.flat().join(''))];
  expect(inflateRawSync(packed).equals(whole)).toBe(true);
  expect([file.size, file.crc >>> 0]).toEqual([whole.length, crc32(whole)]);
  return packed.length;
}

test('any lines unpack to themselves', () => {
  const piece = fc.oneof(
    fc.constantFrom('', 'a', 'ab', 'abc', 7, '7', 1234.5, '—🚜ñ', '<c r="A'.repeat(40)),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(
      fc.array(fc.array(piece, { maxLength: 5 }), { maxLength: 60, size: 'max' }),
      (lines) => void packedSize(lines),
    ),
    SEEDED,
  );
});

test('a copy may have any length', () => {
  const text = Array.from({ length: 400 }, (_, i) => i).join('');
  const lines = Array.from({ length: 800 }, (_, length) => [text.slice(0, length)]);
  expect(packedSize(lines.flatMap((line) => [line, line]))).toBeLessThan(1.02 * packedSize(lines));
});

test('a copy reaches back as far as the format allows, and no farther', () => {
  const apart = (distance) => [['abc'], ['', '.'.repeat(distance - 3)], ['abc']];
  for (let power = 4; power <= 32_768; power *= 2)
    for (const distance of [power - 1, power, power + 1, 1.5 * power, 1.5 * power + 1])
      expect(packedSize(apart(distance))).toBeLessThan(distance + 7);
});

test('like lines take a fraction of their room', () => {
  const lines = Array.from({ length: 1000 }, (_, i) => [
    '<c r="A',
    i,
    '" s="4"><f t="shared" si="1"/><v>',
    i % 7,
    '</v></c>',
  ]);
  expect(packedSize(lines)).toBeLessThan(lines.flat().join('').length / 4);
});
