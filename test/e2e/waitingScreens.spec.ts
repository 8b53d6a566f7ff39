import { sampleProject } from '../../dev/samples/project';
import { sampleValuation } from '../../dev/samples/valuations';
import { onEveryDevice } from './everyDevice';
import { expect, importValuations, pasteCells, reload } from './fixtures';

/** Keeps one of the app's scripts from arriving. Gives the way to let it through. */
async function holdScript(page, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/${name}-*.js`, (route) => released.then(() => route.continue()));
  return release;
}

/** Keeps every statement from SQLite's worker. Gives the way to let them through. */
async function holdDatabase(page) {
  const release = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held = [];
    Worker.prototype.postMessage = function (...message) {
      held.push(() => postMessage.apply(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      held.forEach((post) => post());
    };
  });
  return () => release.evaluate((letThrough) => letThrough());
}

onEveryDevice('what is being waited for', async ({ app, page, t, inspect }) => {
  async function inspectWait(state, name, release) {
    const progress = page.getByRole('progressbar', { name });
    await expect(progress).toBeInViewport();
    await inspect(state);
    await release();
    await expect(progress).toBeHidden();
  }
  const back = t('action.back');
  await importValuations(app, [sampleValuation(0), sampleProject(0)]);

  const start = await holdScript(page, 'worker');
  await reload(page);
  await inspectWait('start', t('app.loading'), start);

  await app.go(/^Toyota/, t('action.next'), t('results.title'));
  const report = await holdScript(page, 'buildReport');
  await app.tap(t('results.pdf'));
  await inspectWait('report', t('report.making'), report);

  await reload(page);
  await app.tap(t('library.menu'));
  const file = await holdDatabase(page);
  await app.tap(t('library.exportAll'));
  await inspectWait('export', t('transfer.exporting'), file);

  await app.tap(/^Metalworking/);
  await expect(app.control(t('assetList.fromLibrary'))).toBeVisible();
  const list = await holdDatabase(page);
  await app.tap(t('assetList.fromLibrary'));
  await inspectWait('list', t('app.loading'), list);

  const table = await holdScript(page, 'readGrids');
  await pasteCells(app, 'Description\tCost\nLathe\t1000', [
    back,
    t('overview.importRegister'),
    t('table.paste'),
  ]);
  await inspectWait('table', t('table.reading'), table);
});
