import { appraise } from '../../src/core/appraise';
import { withAsset } from '../../src/core/edits';
import { NO_APPRAISER } from '../../src/core/settings';
import { subjectOf } from '../../src/documents/facts';
import { buildWorkbook } from '../../src/documents/workbook/buildWorkbook';
import { casePath, english, valuationsIn } from '../support/cases';
import { expect, reload, test } from './fixtures';
import { besideLabel, recalculated } from './outsideTools';

test('an asset keeps its own figures through a reload, and Done and Back lead out through its project', async ({
  app,
  page,
}) => {
  await app.giveFiles(/^Import$/, casePath('machine-shop.json'));
  await app.go(/^Machine shop/, /^Assets: /, /^M-01/);
  await app.tap('Year or month only');
  await app.tap('Not known', 'radio');
  await app.tap('Done');
  await app.type('Useful life', 20);
  await reload(page);

  await app.go(/^Machine shop/, /^Assets: /, /^M-01/);
  await expect(app.field('Useful life')).toHaveValue('20');
  await expect(app.text(/^2015$/)).toBeVisible();
  await app.go(/^Use the class’s: 20 years/, 'Methods', 'Results', 'Done');
  await expect(app.control(/^M-01/)).toBeVisible();
  await page.goBack();
  await expect(app.control(/^Assets: /)).toBeVisible();
});

test('a workbook ages a used purchase from a year or a month, and shows it as that', () => {
  const used = valuationsIn('market.json').find(({ title }) => title === 'Bought used');
  const periods = [4, 7].map((length) => used.asset.acquisitionDate.slice(0, length));
  const books = recalculated(
    periods.map((acquisitionDate) =>
      buildWorkbook(subjectOf(withAsset(used, { acquisitionDate }), NO_APPRAISER, english)),
    ),
  );
  expect(
    books.map(({ Sheets }) => [
      String(besideLabel(Sheets.Inputs, 'Acquisition date')),
      besideLabel(Sheets.Summary, 'Final value'),
    ]),
  ).toEqual(periods.map((period) => [period, appraise(used).finalValue]));
});
