import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { startOutgoingFile } from '../../src/services/outbox';
import { photoFiles } from '../../src/services/photos/photoFiles';
import { withPickedFile } from '../../src/services/pickFile';
import { pacedCheckpoint } from '../../src/services/transfer/pacing';
import { jpegLike } from '../support/arbitraries';
import { filesUnder } from '../support/phone/modules';

const spies = [];
const spyOn = (...target) => spies[spies.push(jest.spyOn(...target)) - 1];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

function pickOwnFile(task, size = 6) {
  const own = new File(Paths.document, 'own.json');
  own.write('abcdef');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: own.uri, size }] });
  return withPickedFile(task);
}

test('the app copies a picked file itself, and deletes that copy alone however the task ends', async () => {
  expect([...(await pickOwnFile((source) => source.read(2, source.size - 4)))]).toEqual([
    ...Buffer.from('cd'),
  ]);
  await expect(pickOwnFile(() => Promise.reject(new Error('Unreadable')))).rejects.toThrow('Unreadable');
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect([filesUnder(Paths.document), filesUnder(Paths.cache)]).toEqual([['own.json'], []]);
});

test('a job goes on while timers are stopped, as they are in the background on Android', async () => {
  const report = jest.fn();
  const checkpoint = pacedCheckpoint(new AbortController().signal, report);
  spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  const later = Date.now() + 1000;
  spyOn(Date, 'now').mockReturnValue(later);
  await checkpoint(0.5);
  expect(report.mock.calls).toEqual([[0.5]]);
});

describe('a write that fails in the language of the device', () => {
  const failure = new Error('No se ha podido guardar el archivo.');
  const fail = () => {
    throw failure;
  };
  const FULL = { details: { id: 'diskFull' } };

  test.each([
    ['a photo', 'write', fail, () => photoFiles.write('photos/a.jpg', jpegLike('a'))],
    ['the copy of a photo', 'copy', fail, () => photoFiles.copy('photos/a.jpg', 'photos/b.jpg')],
    ['a picked file', 'copy', fail, () => pickOwnFile(jest.fn())],
    [
      'a file to share',
      'open',
      () => ({ writeBytes: fail }),
      async () => (await startOutgoingFile('a.pdf', 'pdf')).write('a'),
    ],
  ])('of %s is a full disk only when there is no room', async (_, method, standIn, write) => {
    spyOn(File.prototype, method).mockImplementation(standIn);
    await expect(write()).rejects.toBe(failure);
    spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
    await expect(write()).rejects.toMatchObject(FULL);
  });

  test('is a full disk when a picked file is larger than the room left', async () => {
    spyOn(File.prototype, 'copy').mockImplementation(fail);
    await expect(pickOwnFile(jest.fn(), Paths.availableDiskSpace + 1)).rejects.toMatchObject(FULL);
  });
});

test.each([
  ['baseline', 'ffc0'],
  ['progressive, after a fill byte', 'ffffc2'],
])('an imported JPEG (%s) is stored only within the pixel limit', async (_, frame) => {
  // The metadata holds a thumbnail's frame of 160 by 120, and a Huffman table follows it.
  const jpeg = (heightAndWidth) =>
    Buffer.from(`ffd8ffe1000bffc0001108007800a0ffc40002${frame}001108${heightAndWidth}ffd9`, 'hex').toString(
      'base64',
    );
  await photoFiles.write('photos/50.jpg', jpeg('18002000'));
  await expect(photoFiles.write('photos/200.jpg', jpeg('2fd03fc0'))).rejects.toMatchObject({
    details: { id: 'tooManyPixels' },
  });
  expect(filesUnder(Paths.document)).toEqual(['photos/50.jpg']);
});
