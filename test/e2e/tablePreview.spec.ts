import { expect, pasteCells, startValuation, test } from './fixtures';

test('a browser’s Back asks before it discards corrections, however often it is pressed', async ({
  app,
  page,
}) => {
  const atDepth = (depth) => page.waitForFunction((wanted) => history.state?.depth === wanted, depth);
  await startValuation(app);
  await app.tap(/^Multiple Linear Regression/);
  await pasteCells(app, 'Price\tAge\tKm\n455000\t4\t62000\nask\t5\t98000');
  await app.tap(/^Line 3:/);
  await app.type('A · Price', 418000);

  await page.goBack();
  await expect(app.text('Discard your corrections?')).toBeVisible();
  await atDepth(5);
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.field('A · Price')).toHaveValue('418000');

  await page.evaluate(() => history.go(-3));
  await app.go('Stay', 'Apply', 'Use 2 rows');
  await expect(app.control('Comparable 2: 418,000; 5; 98,000')).toBeVisible();
  await atDepth(3);
});
