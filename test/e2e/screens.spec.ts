import { readFileSync } from 'node:fs';
import { upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { sampleValuation, signedValuation } from '../../dev/samples/valuations';
import { awkwardWorkbook } from '../support/awkwardWorkbook';
import { readCase } from '../support/cases';
import { onEveryDevice, starting } from './everyDevice';
import { expect, importValuations, pasteCells, reload } from './fixtures';

/** A long title and thirteen-digit pesos. */
function strained(valuation) {
  const inflate = (amount) => amount * 3_123_457;
  const { indexation } = valuation.params;
  return {
    ...valuation,
    title: `${valuation.title} doble cabina 4x4 turbodiésel con grúa articulada y equipo de rescate minero`,
    currency: 'COP',
    replacementValue: inflate(valuation.replacementValue),
    comparables: valuation.comparables.map((row) => ({ ...row, price: inflate(row.price) })),
    costLines: valuation.costLines.map((line) => ({ ...line, amount: inflate(line.amount) })),
    params: {
      ...valuation.params,
      indexation: { ...indexation, historicalCost: inflate(indexation.historicalCost) },
    },
  };
}

onEveryDevice('a valuation’s screens', async ({ app, page, t, inspect, isStrained, fontScale }) => {
  await inspect('library-empty');
  await app.go(t('library.new'), t('action.save'));
  await inspect('asset-errors');
  await app.type(t('field.yearMade'), 2001);
  await app.type(t('field.usefulLifeYears'), 15);
  await app.tap(/^4 /, 'radio');
  await app.tap(t('action.next'));
  await expect(app.control(t('results.title'))).toBeVisible();
  await inspect('methods-empty');
  await app.tap(starting(t('method.regressionInFull')));
  await inspect('regression-empty');
  await app.tap(t('results.title'));
  await inspect('results-empty');
  await app.tap(t('action.library'));

  await app.giveFiles(t('library.import'), upload('cut.json', Buffer.from('{"formatVersion":1,')));
  await expect(app.text(t('transfer.importFailed'))).toBeVisible();
  await inspect('import-refused');
  await app.tap(t('action.close'));
  const jpeg = await drawPhoto(page, 0, 800, 600);
  const valuations = [signedValuation({ comparables: 6, photos: 3 }), sampleValuation(1), sampleValuation(3)];
  await importValuations(app, isStrained ? valuations.map(strained) : valuations, () => jpeg);
  await reload(page);
  await expect(app.control(/^Toyota/)).toBeVisible();
  await expect(app.control(/^Toyota/).locator('img')).toHaveCount(fontScale ? 0 : 1);
  await inspect('library');
  await app.tap(starting(t('library.actionsFor', { title: 'Toyota' })));
  await inspect('library-menu');
  await app.tap(t('action.delete'));
  await inspect('library-delete');
  await app.go(t('action.cancel'), t('library.menu'), t('library.select'));
  await app.tap(/^Toyota/, 'checkbox');
  await inspect('library-choosing');
  await app.go(t('action.cancel'), t('settings.title'));
  await app.type(t('field.appraiserName'), 'Elena Robles');
  await inspect('settings');
  await app.tap(starting(`${t('field.currency')}:`));
  await inspect('currencies');
  await app.type(t('currency.search'), 'zzz');
  await inspect('currencies-none');
  await app.tap(t('action.cancel'));

  await app.go(t('action.back'), /^Toyota/, starting(t('details.title')));
  await inspect('asset');
  await app.tap(starting(t('photos.numbered', { number: 2 })));
  await inspect('photo');
  await app.go(t('action.close'), t('action.next'));
  await expect(app.control(t('results.title'))).toBeVisible();
  await inspect('methods');
  await app.go(starting(t('method.regressionInFull')), /^Comparable 2:/, t('regression.statistics'));
  await inspect('regression');
  await app.tap(t('regression.addExtra'));
  await inspect('regression-extra');
  await pasteCells(app, ' ', [t('table.open'), t('table.paste')]);
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await inspect('table-source');
  await pasteCells(app, readFileSync('dev/samples/comparables.csv', 'utf8'), [t('table.paste')]);
  await expect(app.text(t('table.skipped'))).toBeVisible();
  await inspect('table-preview');
  await app.tap(starting(`${t('table.role.price')}:`));
  await inspect('pick-list');
  await app.go(t('action.cancel'), starting(`${t('table.line', { line: 11 })}:`));
  await inspect('table-line');
  await app.type('D · Precio', isStrained ? '1.295.412.110.000' : '415.000');
  await app.go(t('table.apply'), starting(`${t('table.line', { line: 11 })}:`));
  await app.type('B · Año', 2020);
  await inspect('table-correcting');
  await app.tap(t('action.back'));
  await inspect('table-discard');
  await app.go(t('table.discard'), t('table.open'));
  await app.giveFiles(t('table.file'), upload('ofertas.xlsx', awkwardWorkbook()));
  await expect(app.text(t('table.hidden.take'))).toBeVisible();
  await inspect('table-questions');
  await app.pick(t('table.sheet'), 'Notas');
  await inspect('table-no-columns');
  await app.go(t('action.back'), t('methods.title'), /^Mex/);
  await inspect('mex');
  await app.go(t('methods.title'), /^Mars/);
  await app.type(t('field.salvagePercent'), '0.1');
  await app.type(t('field.ageYears'), 2019);
  await inspect('mars-asking');
  await app.go('10 %', t('methods.resetAge'), t('methods.title'), /^Ross/, starting(t('field.formula')));
  await app.tap('Ross-Heidecke', 'radio');
  await app.type(t('field.ageYears'), 6);
  await inspect('ross-published');
  await app.go(t('methods.title'), starting(t('method.directCost')), /^Freight/);
  await inspect('direct-cost');
  await app.go(t('methods.title'), starting(t('method.indexation')));
  await inspect('indexation');
  await app.go(t('methods.title'), starting(t('method.comparison')), /^Comparable 2:/);
  await inspect('comparison');

  await app.tap(t('results.title'));
  await inspect('results');
  await app.go(starting(t('adopted.title')), starting(t('results.reportDetails')));
  await app.type(t('field.adoptedValue'), isStrained ? 1251234567891 : 410000);
  await app.type(t('field.adoptedReason'), 'Oferta en firme');
  await app.tap(starting(t('method.regression')), 'checkbox');
  await inspect('results-adopted');
  await app.tap('PDF');
  await expect(app.report).toContainText('Oferta en firme');
  await inspect('report');
});

onEveryDevice('a valuation’s questions and folded parts', async ({ app, page, t, inspect, isStrained }) => {
  const [cancel, back] = [t('action.cancel'), t('action.back')];
  const pickup = {
    ...sampleValuation(0, { comparables: 20 }),
    status: 'draft',
    signer: null,
    keptValue: null,
  };
  const outvoted = {
    ...pickup,
    comparables: pickup.comparables.map((row) => ({ ...row, price: row.price * 2 })),
  };
  await importValuations(app, [isStrained ? strained(outvoted) : outvoted]);
  await page.getByRole('searchbox').fill('zzz');
  await expect(app.text(t('library.noMatch'))).toBeVisible();
  await inspect('library-no-match');
  await app.go(t('library.clearSearch'), t('settings.title'), t('settings.firm'), t('settings.wording'));
  await app.tap(starting(t('field.certification')));
  await inspect('settings-unfolded');

  await app.go(back, /^Toyota/, t('lives.lookUp'));
  await inspect('lives');
  await app.go(cancel, t('partialDate.open'));
  await inspect('period');
  await app.tap(cancel);
  await app.pick(t('field.usageUnit'), t('unit.miles'));
  await inspect('unit-question');
  await app.go(cancel, starting(`${t('field.currency')}:`));
  await app.type(t('currency.search'), 'USD');
  await app.tap(/^USD/, 'radio');
  await inspect('currency-question');

  await app.go(cancel, t('action.next'), t('results.title'));
  await inspect('results-question');
  await app.go(t('question.weigh'), starting(t('liquidation.title')), starting(t('field.inspection')));
  await app.type(t('field.orderlyPercent'), 90);
  await app.type(t('field.forcedPercent'), 75);
  await inspect('results-weighed');

  await app.go(
    back,
    /^Mex/,
    starting(t('field.formula')),
    starting(t('obsolete.title')),
    t('sourcesOf.amount'),
  );
  await app.tap(/Mexicano/, 'radio');
  await app.tap(starting(t('rates.cell', { label: t('field.replacementValue'), currency: '' })));
  await app.tap(/^USD/, 'radio');
  await inspect('mex-foreign');
  await app.go(back, back, t('action.library'));
  await inspect('library-edited');

  const shop = readCase('machine-shop.json');
  if (isStrained) for (const asset of shop.valuations) asset.quantity *= 3e6;
  Object.assign(shop.projects[0].classes[0], {
    depreciation: 'ross',
    depreciationParams: { formula: 'published', heideckeState: 2.5 },
  });
  await app.giveFiles(t('library.import'), upload('shop.json', Buffer.from(JSON.stringify(shop))));
  await expect(app.control(/^Machine shop/)).toBeVisible();
  await page.getByRole('searchbox').fill('M-0');
  await expect(app.control(/^M-01/)).toBeVisible();
  await inspect('library-found');
  await app.tap(t('library.project'));
  await expect(app.text(t('library.emptyProject'))).toBeVisible();
  await inspect('library-new-project');
  await app.go(cancel, /^M-01/, starting(t('assetLine.working')));
  await app.type(t('field.usefulLifeYears'), 25);
  await inspect('member');
  await app.go(t('methods.title'), /^Ross/);
  await inspect('member-method');
  await app.tap(t('results.title'));
  await inspect('member-results');
  await app.go(t('action.done'), /^M-07/);
  await app.giveFiles(t('photos.gallery'), upload('cut.jpg', Buffer.from('no picture'), 'image/jpeg'));
  await expect(app.text(t('photos.failed', { cause: '' }))).toBeVisible();
  await inspect('member-unvalued');
});
