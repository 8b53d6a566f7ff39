import { upload } from '../../dev/driver';
import { SAMPLE_APPRAISER, sampleValuation } from '../../dev/samples/valuations';
import { expect, importValuations, test } from './fixtures';

test.use({ locale: 'es-MX', viewport: { width: 320, height: 640 } });

const LONG_TITLE = 'Montacargas de combustión Toyota 8FGU25 con mástil triple y desplazador lateral '
  .repeat(2)
  .trim();
const picture = (app, name) => app.page.screenshot({ path: test.info().outputPath(`${name}.png`) });

test('a search starts at the top and counts, in an order that outlives a restart', async ({ app }) => {
  await importValuations(
    app,
    Array.from({ length: 45 }, (_, i) => ({ ...sampleValuation(i), title: `Unidad ${i + 1}` })),
  );
  await app.tap('Nombre', 'radio');
  await app.page.reload();
  await expect(app.control('Nombre', 'radio')).toBeChecked();
  await app.text(/^Unidad 1$/).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.text('Unidad 45')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await app.page.getByRole('searchbox').fill('unidad');
  await expect(app.text('45 resultados')).toBeVisible();
  await expect(app.text(/^Unidad 1$/)).toBeInViewport();
  await picture(app, 'search');
});

test('a long title shows that it is a copy, and a file’s settings are offered', async ({ app }) => {
  await importValuations(app, [{ ...sampleValuation(0), title: LONG_TITLE }]);
  await app.go(/^Acciones para/, 'Duplicar');
  await expect(app.text('… (copia)')).toBeInViewport({ ratio: 1 });
  await picture(app, 'cards');
  await app.tap(/^Acciones para.*\(copia\)$/);
  await expect(app.text(/^\(copia\)$/)).toBeInViewport();
  await picture(app, 'menu');
  await app.tap('Eliminar');
  await expect(app.text('lateral (copia)»')).toBeInViewport({ ratio: 1 });
  await picture(app, 'delete');

  await app.go('Cancelar', 'Opciones de exportación');
  const file = JSON.parse((await app.download('Exportar todo')).bytes);
  Object.assign(file.settings, SAMPLE_APPRAISER, { language: 'en' });
  await app.giveFiles('Importar', upload('all.json', Buffer.from(JSON.stringify(file))));
  await expect(app.text(SAMPLE_APPRAISER.appraiserName)).toBeVisible();
  await picture(app, 'settings');
  await app.tap('Aplicar');
  await expect(app.text('4 valuations')).toBeVisible();
});

test('a browser sets room aside for a full disk too', async ({ app }) => {
  await expect(app.text('Aún no hay avalúos')).toBeVisible();
  const { usage } = await app.page.evaluate(() => navigator.storage.estimate());
  expect(usage).toBeGreaterThan(8 * 1024 ** 2);
});
