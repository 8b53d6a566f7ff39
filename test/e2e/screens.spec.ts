import { readFileSync } from 'node:fs';
import { upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { sampleValuation, signedValuation } from '../../dev/samples/valuations';
import { awkwardWorkbook } from '../support/awkwardWorkbook';
import { onEveryDevice, starting } from './everyDevice';
import { expect, importValuations, pasteCells, reload } from './fixtures';

/** A long title and eleven-digit pesos. */
function strained(valuation) {
  const inflate = (amount) => amount * 61_234;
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

onEveryDevice('a valuation’s screens', async ({ app, page, t, inspect, isStrained }) => {
  await inspect('library-empty');
  await app.go(t('library.new'), t('action.save'));
  await inspect('asset-errors');
  await app.type(t('field.yearMade'), 2001);
  await app.type(t('field.usefulLifeYears'), 15);
  await app.tap(/^4 /, 'radio');
  await app.tap(t('action.next'));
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
  await expect(app.control(/^Toyota/).locator('img')).toHaveCount(1);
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
  await app.type('D · Precio', isStrained ? '25.412.110.000' : '415.000');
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
  await app.type(t('field.adoptedValue'), isStrained ? 25123456789 : 410000);
  await app.type(t('field.adoptedReason'), 'Oferta en firme');
  await app.tap(starting(t('method.regression')), 'checkbox');
  await inspect('results-adopted');
  await app.tap('PDF');
  await expect(app.report).toContainText('Oferta en firme');
  await inspect('report');
});
