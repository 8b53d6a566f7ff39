import { upload } from '../../dev/driver';
import { LOGO } from '../support/arbitraries';
import { pickupWith } from '../support/cases';
import { expect, importValuations, test } from './fixtures';

test('a report keeps the logo and contact details that it was completed with', async ({ app }) => {
  await importValuations(app, [pickupWith({ status: 'draft', selectedMethods: ['ross'] })]);
  await app.go('Settings', /Logo and contact details/);
  await app.giveFiles(/Choose a logo/, upload('logo.png', Buffer.from(LOGO, 'base64'), 'image/png'));
  await app.type('Phone', '442 555 0142');
  await app.go(
    'Back',
    /^Toyota/,
    'Next',
    'Results',
    'Save',
    'Library',
    'Settings',
    /Logo and contact details/,
    /Remove the logo/,
  );
  await app.type('Phone', '');
  await app.go('Back', /^Toyota/, 'Next', 'Results', 'PDF');
  await expect(app.report.getByAltText('Logo')).toHaveJSProperty('naturalWidth', 1);
  await expect(app.report).toContainText(/My fee does not depend on the value[^]*442 555 0142/);
});
