import { utils } from 'xlsx';
import { upload } from '../../dev/driver';
import { expect, reload, test } from './fixtures';
import { pdfText, recalculated } from './outsideTools';
import { CLASSES, classValues, indexFile, registerFile, VALUATION_DATE } from './plantFiles';

const pesos = (amount) => `MXN ${amount.toLocaleString('en-US')}`;

test.describe(() => {
  test.use({ locale: 'en-MX', timezoneId: 'America/Mexico_City' });

  test('an untidy register of 120 lines becomes a signed PDF and workbook within 70 taps and 20 typed fields', async ({
    app,
    page,
  }, info) => {
    const total = classValues.reduce((sum, value) => sum + value);
    await app.tap('Project');
    await app.type('Title', 'Monterrey foundry');
    await app.type('Client', 'Banco del Centro');
    await app.type('Valuation date', VALUATION_DATE);
    await app.tap('Import the register');
    await app.giveFiles('Choose a file', upload('activos.xlsx', registerFile));
    await app.tap('The whole line', 'radio');
    await app.tap('Add 120 assets');

    await app.go(/^Maquinaria/, 'New index', 'Paste or file');
    await app.giveFiles('Choose a file', upload('inpp.csv', indexFile));
    await app.go('Use this index', 'Done');
    for (const [i, { life, salvage, curve, condition }] of CLASSES.entries()) {
      await expect(app.text(`Class ${i + 1} of 5`)).toBeVisible();
      await app.type('Useful life', life);
      if (salvage) await app.type('Salvage', salvage);
      await app.tap(curve, 'radio');
      await app.pick('Assumed condition', new RegExp(`^${condition} `));
      await expect(app.text(pesos(classValues[i]))).toBeVisible();
      await app.tap(i < 4 ? 'Next class' : 'Results');
    }
    await app.tap('Enter your name in Settings');
    await app.type('Appraiser name', 'Elena Robles');
    await app.tap('Back');
    await expect(app.result).toContainText(pesos(total));
    await app.text('By location').scrollIntoViewIfNeeded();
    await page.screenshot({ path: info.outputPath('results.png') });

    const workbook = await app.download('Excel');
    await app.tap('PDF');
    const pdf = await app.printReport();
    info.annotations.push({
      type: 'effort',
      description: `${app.taps} taps, ${app.typedFields} typed fields`,
    });
    expect(app.taps).toBeLessThanOrEqual(70);
    expect(app.typedFields).toBeLessThanOrEqual(20);

    const text = pdfText(pdf);
    for (const part of [pesos(total), 'Banco del Centro', 'Elena Robles', '0001', '0120'])
      expect(text).toContain(part);
    expect(text).not.toMatch(/draft/i);
    const [{ Sheets, SheetNames }] = recalculated([workbook.bytes]);
    const summary = utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1 }).flat();
    expect(summary).toEqual(expect.arrayContaining([total, ...classValues]));
    expect(summary.join()).not.toMatch(/draft/i);

    await app.go('Back', 'Library');
    await reload(page);
    await expect(app.control(/^Monterrey foundry/)).toContainText(pesos(total));
    await expect(app.control(/^Monterrey foundry/)).toContainText('Complete');
  });
});
