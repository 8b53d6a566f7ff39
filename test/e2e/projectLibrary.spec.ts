import { upload } from '../../dev/driver';
import { exportOf } from '../../dev/samples/exportOf';
import { sampleProject } from '../../dev/samples/project';
import { machineShop, pickup, readCase } from '../support/cases';
import { expect, test } from './fixtures';

const picture = (app, name) => app.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
const give = (app, bytes) => app.giveFiles(/^Import(ar)?$/, upload('export.json', bytes));

test('a project is imported in parts while open, then exported, duplicated and deleted', async ({ app }) => {
  const file = readCase('machine-shop.json');
  const part = (from, to) =>
    Buffer.from(JSON.stringify({ ...file, valuations: file.valuations.slice(from, to) }));
  await give(app, part(0, 1));
  await app.tap(/Machine shop.*MXN 451,000/);
  await expect(app.result).toContainText('451,000');
  await app.tap('Back');
  await give(app, part(1));
  await app.tap(/Machine shop.*18 assets.*MXN 2,689,650.*Lacks 3 assets/);
  await expect(app.result).toContainText('2,689,650');

  await app.go('Back', 'Actions for Machine shop');
  const { bytes } = await app.download('Export');
  await give(app, bytes);
  await expect(app.text('1 project was already here, unchanged.')).toBeVisible();
  await app.go('Actions for Machine shop', 'Duplicate');
  await expect(app.text('2 projects')).toBeVisible();
  await give(app, await exportOf([pickup]));
  await expect(app.text('2 projects, 1 valuation')).toBeVisible();
  await picture(app, 'cards');
  await app.go('Actions for Machine shop', 'Delete');
  await expect(app.text('its 18 assets and their photos')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('1 project, 1 valuation')).toBeVisible();
});

test.describe('in Spanish on a small phone', () => {
  test.use({ locale: 'es-MX', viewport: { width: 320, height: 720 } });

  test('search leads to an asset, and a new project takes an earlier one’s classes', async ({ app }) => {
    await give(app, await exportOf([machineShop, sampleProject(600)]));
    await expect(app.text('Se importaron 2 proyectos.')).toBeVisible();
    await app.page.reload();
    await expect(app.text('600 bienes')).toBeVisible();
    await picture(app, 'cards');
    await app.page.getByRole('searchbox').fill('forklift');
    await expect(app.control(/^Ver los \d+ bienes/)).toBeVisible();
    await picture(app, 'search');
    await app.page.getByRole('searchbox').fill('demo000004');
    const { bytes } = await app.download(/^Exportar solo C-0001/);
    expect(JSON.parse(bytes).valuations).toMatchObject([
      { projectId: null, selectedMethods: ['indexation'] },
    ]);
    await app.tap(/^C-0001/);
    await expect(app.page.locator('input[value=DEMO000004]')).toBeVisible();

    await app.page.goto('/');
    await expect(app.text('600 bienes')).toBeVisible();
    await app.tap('Proyecto');
    await expect(app.control('Proyecto en blanco')).toBeVisible();
    await picture(app, 'start');
    await app.tap(/^Clases e índices de «Machine shop»/);
    await expect(app.text('Imported machinery')).toBeVisible();
  });
});
