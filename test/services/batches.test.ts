import { randomUUID } from 'node:crypto';
import { exportOf } from '../../dev/samples/exportOf';
import { sampleValuation } from '../../dev/samples/valuations';
import { connect } from '../../src/services/database/connect';
import { TABLES } from '../../src/services/database/tables';
import { openLibrary } from '../../src/services/library';
import { photoFiles } from '../../src/services/photos/photoFiles';
import { exportFile } from '../../src/services/transfer/exportFile';
import { importFile } from '../../src/services/transfer/importFile';
import { sourceOf } from '../support/cases';

const nothing = () => undefined;
const sizesOf = (spy) => spy.mock.calls.map(([, batch]) => batch.length);

test('valuations with long lists go in and out a few at a time, and all come back as they were', async () => {
  const valuations = Array.from({ length: 264 }, (_, i) => ({
    ...sampleValuation(i, { comparables: i < 4 ? 2000 : 6 }),
    id: `sample-${100 + i}`,
  }));
  const file = await exportOf(valuations);
  const library = await openLibrary(await connect(), photoFiles, randomUUID);
  const [saved, listed] = [jest.spyOn(TABLES.valuations, 'save'), jest.spyOn(TABLES.valuations, 'list')];

  await importFile(library, sourceOf(file), 'en', nothing);
  expect(sizesOf(saved)).toEqual([3, 151, 110]);

  const pieces = [];
  const openPart = () => ({ write: (text) => void pieces.push(text), close: nothing });
  await exportFile(
    library,
    await library.ids(),
    { exportedAt: '2027-03-01T10:00:00.000Z', openPart },
    nothing,
  );
  expect(sizesOf(listed)).toEqual([2, 52, 210]);
  expect(pieces.join('').split('\n').slice(1)).toEqual(String(file).split('\n').slice(1));
}, 60_000);
