import { upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { exportOf } from '../../dev/samples/exportOf';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { mine, theirs } from '../support/twoVersions';
import { onEveryDevice, starting } from './everyDevice';
import { expect, pasteCells, reload } from './fixtures';

const LONG_ENDING = ' de la planta de fundición número dos';

/** Strained, each of these has long names and a total of thirteen digits. */
function register(isStrained, lastLine = '0002\tSilla\tMobiliario\t24') {
  const [ending, zeros] = isStrained ? [LONG_ENDING, '0000000'] : ['', ''];
  return `Clave\tDescripción\tClase\tCantidad\tCosto\tFecha de compra\tProveedor
0001\tTorno paralelo${ending}\tMaquinaria${ending}\t1\t250000${zeros}\t03/04/2019\tHerramental
0003\tPrensa\tMaquinaria${ending}\t1\tdonación\t07/08/2020\tHerramental
${lastLine}\t36000${zeros}\t05/06/2021\tRuiz
\tTotal\t\t\t290000${zeros}`;
}

async function shopFile(project, { page, isStrained }, caption) {
  const [ending, factor] = isStrained ? [LONG_ENDING, 1e6] : ['', 1];
  const assets = allAssets(project.assets).map((asset, i) => ({
    ...asset,
    title: asset.title + ending,
    quantity: asset.quantity * factor,
    photos: i === 0 ? [{ id: 'plate', localUri: 'plate.jpg', caption }] : [],
  }));
  const jpeg = await drawPhoto(page, 0, 400, 300);
  const shop = { ...project, title: project.title + ending, assets: assetListOf(assets) };
  return upload('shop.json', await exportOf([shop], () => jpeg));
}

const INDICES = `Periodo\tÍndice general${LONG_ENDING}\tMaquinaria
2019\t100\t90
2020\t104.2\t93
2022\t113.5\t99`;

onEveryDevice('a new project’s screens', async ({ app, page, t, inspect, isStrained }) => {
  const [back, paste, cancel] = [t('action.back'), t('table.paste'), t('action.cancel')];
  async function answer() {
    for (const option of ['dayFirst', 'perLine']) await app.tap(t(`tableAnswer.${option}`), 'radio');
  }
  await app.tap(t('library.project'));
  await inspect('empty');
  await pasteCells(app, ' ', [t('overview.importRegister'), paste]);
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await inspect('register-source');
  await pasteCells(app, register(isStrained), [paste]);
  await expect(app.text(/Torno paralelo/)).toBeVisible();
  await inspect('register');
  await answer();
  await app.tap(/^Mobiliario:/);
  await inspect('register-class');
  await app.go(cancel, t('register.action.add', { count: 3, total: '3' }), t('overview.addAssets'));
  await pasteCells(app, register(isStrained, '0004\tMesa\tMobiliario\t6').replace('2019', '2018'), [
    t('overview.importRegister'),
    paste,
  ]);
  await answer();
  await app.go(t('register.changes.show'), starting(t('register.others.title')), /: Prensa/);
  await expect(app.text(t('register.costs'))).toBeVisible();
  await inspect('register-again');

  await app.go(back, t('table.discard'), starting(t('overview.indices')));
  await inspect('indices-empty');
  await app.tap(t('indices.add'));
  await pasteCells(app, 'Mes\tVariación mensual\nEne 2020\t0,8\nDic 2019\t0,4', [t('table.open'), paste]);
  await expect(app.text(t('indices.refused'))).toBeVisible();
  await inspect('series-refused');
  await pasteCells(app, INDICES, [t('indices.tryAnother'), t('table.open'), paste]);
  await expect(app.text(t('indices.read'))).toBeVisible();
  await inspect('series-preview');
});

onEveryDevice('a project’s screens', async (device) => {
  const { app, page, t, inspect } = device;
  const [back, cancel] = [t('action.back'), t('action.cancel')];
  await app.giveFiles(t('library.import'), await shopFile(mine, device, 'Placa'));
  await expect(app.control(/^Machine shop/)).toBeVisible();
  await reload(page);
  await expect(app.control(/^Machine shop/)).toBeVisible();
  await inspect('library');
  await app.tap(/^Machine shop/);
  await expect(app.control(/^Machinery/)).toBeVisible();
  await inspect('project');
  await app.tap(t('overview.menu'));
  await inspect('menu');
  await app.go(cancel, starting(t('overview.details')));
  await app.pick(t('field.currency'), /^AED/);
  await inspect('currency');

  await app.go(cancel, /^Machinery/);
  await inspect('class');
  await app.go(t('assetClass.next'), t('assetClass.actions'), t('assetClass.mergeInto'));
  await app.tap('Machinery', 'radio');
  await inspect('class-merge');
  await app.go(cancel, back, starting(t('overview.indices')));
  await inspect('indices');
  await app.tap(/^Producer prices/);
  await inspect('series');

  await app.go(back, back, starting(`${t('overview.tile.all')}:`), /Milling machine/);
  await inspect('asset');
  await app.go(back, back, t('results.title'));
  await expect(app.text(t('reconciliation.title'))).toBeVisible();
  await inspect('results');
  await app.tap('PDF');
  await expect(app.report).toContainText('Milling machine');
  await inspect('report');

  await reload(page);
  await app.giveFiles(t('library.import'), await shopFile(theirs, device, 'Placa del motor'));
  await app.tap(starting(t('merge.side.theirs')), 'radio');
  await inspect('merge');
});
