import { upload } from '../../dev/driver';
import { readCase } from '../support/cases';
import { onEveryDevice, starting } from './everyDevice';
import { expect, pasteCells, reload } from './fixtures';

const REGISTER = `Clave\tDescripción\tClase\tCantidad\tCosto\tFecha de compra
0001\tTorno paralelo\tMaquinaria\t1\t250000\t03/04/2019
0002\tSilla\tMobiliario\t24\t36000\t05/06/2021
\tTotal\t\t\t286000`;

/** Strained, it has long names and a total of thirteen digits. */
function machineShopFile(isStrained, firstAsset = {}) {
  const file = readCase('machine-shop.json');
  Object.assign(file.valuations[0].asset, firstAsset);
  if (isStrained) {
    for (const record of [...file.projects, ...file.valuations])
      record.title += ' de la planta de fundición número dos';
    for (const asset of file.valuations) asset.quantity *= 1e6;
  }
  return upload('machine-shop.json', Buffer.from(JSON.stringify(file)));
}

onEveryDevice('a project’s screens', async ({ app, page, t, inspect, isStrained }) => {
  const back = t('action.back');
  await app.giveFiles(t('library.import'), machineShopFile(isStrained));
  await expect(app.control(/^Machine shop/)).toBeVisible();
  await reload(page);
  await expect(app.control(/^Machine shop/)).toBeVisible();
  await inspect('library');
  await app.tap(/^Machine shop/);
  await expect(app.control(/^Machinery/)).toBeVisible();
  await inspect('project');

  await app.tap(/^Machinery/);
  await inspect('class');
  await app.go(t('assetClass.next'), t('assetClass.actions'), t('assetClass.mergeInto'));
  await app.tap('Machinery', 'radio');
  await inspect('class-merge');
  await app.go(t('action.cancel'), back, starting(t('overview.indices')));
  await inspect('indices');
  await app.tap(/^Producer prices/);
  await inspect('series');

  await app.go(back, back, starting(`${t('overview.tile.all')}:`));
  await inspect('assets');
  await app.tap(/Milling machine/);
  await inspect('asset');
  await app.go(back, t('assetList.select'));
  await app.tap(/18$/, 'checkbox');
  await inspect('assets-choosing');
  await app.tap(t('assetList.change'));
  await inspect('bulk-edit');

  await reload(page);
  await app.go(/^Machine shop/, t('overview.addAssets'));
  await pasteCells(app, REGISTER, [t('overview.importRegister'), t('table.paste')]);
  await expect(app.text(/Torno paralelo/)).toBeVisible();
  await inspect('register');
  await app.go(back, t('results.title'));
  await inspect('results');
  await app.tap('PDF');
  await expect(app.report).toContainText('Milling machine');
  await inspect('report');

  await app.go(back, back, starting(t('visit.title')));
  await inspect('visit');
  await reload(page);
  await app.giveFiles(t('library.import'), machineShopFile(isStrained, { condition: 4 }));
  await expect(app.text(t('merge.conflictsHint'))).toBeVisible();
  await inspect('merge');
});
