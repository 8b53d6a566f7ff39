import { plantOf } from '../../dev/bench/plant';
import { withAsset } from '../../src/core/edits';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { machineShop, pickup } from '../support/cases';
import { onEveryDevice, starting } from './everyDevice';
import { expect, importValuations, reload } from './fixtures';

const LONG = ' de la planta de fundición número dos';

/** The machine shop, in two places. Strained, it has long names and a total of thirteen digits. */
function shop(isStrained) {
  const more = isStrained ? LONG : '';
  const assets = allAssets(machineShop.assets).map((own) =>
    withAsset(
      { ...own, title: own.title + more, quantity: own.quantity * (isStrained ? 1e6 : 1) },
      { location: (own.tag.startsWith('O') ? 'Front room' : 'Bay 2') + more, serial: `SN-4471${own.tag}` },
    ),
  );
  return { ...machineShop, title: machineShop.title + more, assets: assetListOf(assets) };
}

const many = (count) => ({ count, total: String(count) });

onEveryDevice('a project’s list of assets', async ({ app, page, t, inspect, isStrained }) => {
  const single = { ...pickup, id: 'single', title: pickup.title + (isStrained ? LONG : ''), currency: 'USD' };
  await importValuations(app, [shop(isStrained), { ...plantOf(0), title: 'Plant' }, single]);
  await reload(page);
  await app.go(/^Plant/, t('overview.addByHand'), t('action.done'));
  await inspect('empty');
  await app.go(t('action.back'), t('action.back'), /^Machine shop/, starting(`${t('overview.tile.all')}:`));
  await app.tap(t('assetList.facet.place'));
  await app.tap(/^Bay 2/, 'radio');
  await app.tap(t('assetList.attention', many(3)), 'radio');
  await inspect('filtered');
  await page.getByRole('searchbox').last().fill('zeppelin');
  await expect(app.text(t('library.noMatch'))).toBeVisible();
  await inspect('no-match');
  await app.go(t('assetList.showAll'), t('assetList.order.value'));
  await inspect('order');
  await app.tap(starting(t('assetList.order.description')), 'radio');
  await inspect('groups');
  await app.tap(t('assetList.select'));
  await app.tap(/^Welder/, 'checkbox');
  await app.tap(t('action.delete'));
  await inspect('delete');

  await app.go(t('action.cancel'), t('action.cancel'), t('action.add'));
  await inspect('add');
  await app.tap(t('assetList.fromLibrary'));
  await app.tap(starting(pickup.title), 'checkbox');
  await inspect('move-in');
  await app.tap(t('moveIn.reviewCount', many(1)));
  await expect(app.text(t('moveIn.effects'))).toBeVisible();
  await inspect('move-preview');
  await app.go(t('action.back'), t('action.back'), t('action.add'), t('assetList.byHand'));
  await app.tap(t('action.addAnother'));
  await inspect('new-asset');
});

onEveryDevice('a site visit', async ({ app, page, t, inspect, isStrained }) => {
  await importValuations(app, [shop(isStrained)]);
  await reload(page);
  await app.go(/^Machine shop/, starting(t('visit.title')));
  await expect(app.control(t('visit.show.unchecked', many(4)), 'radio')).toBeInViewport({ ratio: 1 });
  await app.go(t('visit.exclude'), t('visit.usualReason.thirdParty'));
  await inspect('exclude');
  await app.go(t('visit.exclude'), t('visit.note'));
  await inspect('note');
  await app.tap(t('visit.split'));
  await app.type(t('sighting.missing'), 3);
  await inspect('split');

  await app.go(t('action.cancel'), t('assetList.facet.place'));
  await inspect('places');
  await app.tap(/^Front room/, 'radio');
  await inspect('room');
  await app.tap(t('visit.markAll'));
  await inspect('mark-all');
  await app.tap(t('markAll.confirm', many(3)));
  await expect(app.text(t('visit.partDone.title'))).toBeVisible();
  await inspect('room-done');

  await page.getByRole('searchbox').last().fill('m-1');
  await inspect('search');
  await page.getByRole('searchbox').last().fill('Zeppelin');
  await app.tap(t('visit.noMatch.action'));
  await inspect('extra-asset');
});
