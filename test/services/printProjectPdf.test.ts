import { decodePDFRawStream, PDFDocument } from '@cantoo/pdf-lib';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Refusal } from '../../src/core/refusal';
import { printProjectPdf } from '../../src/services/pdf/printProjectPdf';
import { encodeJpeg } from '../../src/services/photos/encode';
import { cachedFile, filesUnder } from '../support/phone/modules';
import { PHOTO_FILE, plant, reportJob, withPhotos } from '../support/reportedProjects';

jest.mock('../../src/services/photos/encode');

/** A busy 4:3 picture takes about two bits a pixel. */
const busyJpeg = async (_, edge) => Buffer.alloc((edge * edge * 0.75) / 4).toString('base64');

/** A page for the stamp and one for the part, which holds its JPEGs as they are, as a web view's PDF does. */
async function printWithImages({ html }) {
  const pdf = await PDFDocument.create();
  if (html.includes('.stamp { display: block; }')) pdf.addPage().drawText('Stamp');
  const page = pdf.addPage();
  page.drawText(`Part ${printToFileAsync.mock.calls.length}`);
  for (const [, base64] of html.matchAll(/jpeg;base64,([^"]*)/g))
    page.node.newXObject(
      'Image',
      pdf.context.register(pdf.context.stream(new Uint8Array(Buffer.from(base64, 'base64')))),
    );
  const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  return { uri: cachedFile(`Print/${printToFileAsync.mock.calls.length}.pdf`, bytes) };
}

const textsOn = (page) =>
  page.node
    .Contents()
    .asArray()
    .map((ref) => Buffer.from(decodePDFRawStream(page.doc.context.lookup(ref)).decode()).toString())
    .flatMap((content) =>
      [...content.matchAll(/<(\w+)> Tj/g)].map(([, hex]) => Buffer.from(hex, 'hex').toString()),
    );

const print = (assets, checkpoint = () => undefined) =>
  printProjectPdf(reportJob(withPhotos(plant(assets), 2)), checkpoint);

beforeEach(() => {
  new File(Paths.document, PHOTO_FILE).create({ intermediates: true, overwrite: true });
  encodeJpeg.mockImplementation(busyJpeg);
  printToFileAsync.mockImplementation(printWithImages);
});

test('500 assets with two photos each print in parts under 5 MB, to one numbered PDF under 25 MB', async () => {
  const { base64, photosLeftOut } = await print(500);
  const parts = printToFileAsync.mock.calls.map(([{ html }]) => html);
  expect(Math.max(...parts.map((html) => Buffer.byteLength(html)))).toBeLessThan(5e6);
  expect([parts.join('').split('<img').length - 1, photosLeftOut]).toEqual([1000, 0]);
  expect(parts.every((html) => html.includes('@bottom-right { content: none; }'))).toBe(true);

  const bytes = new Uint8Array(Buffer.from(base64, 'base64'));
  expect(bytes.length).toBeGreaterThan(15e6);
  expect(bytes.length).toBeLessThan(21e6);
  expect((await PDFDocument.load(bytes)).getPages().map(textsOn)).toEqual(
    parts.map((_, i) => [`Part ${i + 1}`, `${i + 1} / ${parts.length}`]),
  );
  expect(filesUnder(Paths.cache)).toEqual([expect.stringMatching(/Planta(%20| )Apodaca.*\.pdf$/)]);
});

test.each([0.1, 0.5, 0.9, 1])(
  'cancelling at %d of the way prints no more, and leaves no file',
  async (when) => {
    let printed;
    const printing = print(60, (progress) => {
      printed = printToFileAsync.mock.calls.length;
      if (progress >= when) throw new Error('Cancelled');
    });
    await expect(printing).rejects.toThrow('Cancelled');
    expect(printToFileAsync).toHaveBeenCalledTimes(printed);
    expect(filesUnder(Paths.cache)).toEqual([]);
  },
);

test('a part that fails leaves no file', async () => {
  printToFileAsync.mockImplementationOnce(printWithImages).mockRejectedValueOnce(new Error('No memory'));
  await expect(print(5)).rejects.toThrow('No memory');
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a damaged photo is left out and counted, while a full disk stops the report', async () => {
  encodeJpeg.mockRejectedValueOnce(new Refusal({ id: 'notAPicture' }));
  expect((await print(5)).photosLeftOut).toBe(1);
  encodeJpeg.mockRejectedValueOnce(new Refusal({ id: 'diskFull' }));
  await expect(print(5)).rejects.toThrow('diskFull');
});
