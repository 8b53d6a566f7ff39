import { expect, reload, startValuation, test } from './fixtures';

/** The screen in front, and as many entries behind it as there are things to close. */
async function expectAt(page, title, depth) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  await page.waitForFunction((wanted) => (history.state?.depth ?? 0) === wanted, depth);
}

async function expectBackToLeave(page) {
  await expectAt(page, 'Peritia', 0);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
}

test.beforeEach(({ app }) => startValuation(app));

test('Back closes a dialog, then each screen, and leaves only from the library', async ({ app, page }) => {
  await app.go(/^Multiple Linear Regression/, 'Paste or file');
  await expectAt(page, /Regression/, 4);
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAt(page, /Regression/, 3);
  await page.goBack();
  await expectAt(page, 'Methods', 2);
  await page.goBack();
  await expect(app.field('Useful life')).toHaveValue('10');
  await page.goBack();
  await expectBackToLeave(page);
});

test('the app’s own ways back leave no entry behind', async ({ app, page }) => {
  await app.go(/^Multiple Linear Regression/, 'Paste or file', 'Cancel', 'Methods', 'Back');
  await expectAt(page, 'Asset sheet', 1);
  await app.go('Next', /^Ross/);
  await app.type('New replacement value', 1000);
  await app.go('Results', 'Library');
  await expectBackToLeave(page);
});

test('a jump back closes several screens, and Forward opens none', async ({ app, page }) => {
  await app.tap(/^Ross/);
  await expectAt(page, /Ross/, 3);
  await page.evaluate(() => history.go(-3));
  await expectAt(page, 'Peritia', 0);
  await page.goForward();
  await expectBackToLeave(page);
});

test('a reload starts again from the library', async ({ app, page }) => {
  await expectAt(page, 'Methods', 2);
  await reload(page);
  await expectAt(page, 'Peritia', 0);
  await app.tap('Settings');
  await expectAt(page, 'Settings', 1);
  await page.goBack();
  await expectBackToLeave(page);
});
