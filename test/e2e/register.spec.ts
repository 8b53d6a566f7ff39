import { expect, test } from './fixtures';

test('a register goes from its file into a new project, and a second time adds nothing', async ({ app }) => {
  async function preview() {
    await app.tap('Import the register');
    await app.giveFiles('Choose a file', 'test/cases/register.csv');
    await app.tap('The day', 'radio');
    await app.tap('The whole line', 'radio');
  }
  await app.tap('Project');
  await preview();
  await expect(app.text('The lines agree with it.')).toBeVisible();
  await app.tap('MOBILIARIO: 3 assets');
  await app.type('Class name', 'Office');
  await app.go('Rename', 'Add 6 assets');
  await expect(app.text('6 assets imported')).toBeVisible();
  await expect(app.control('Undo')).toBeVisible();

  await app.tap('Add assets');
  await preview();
  await expect(app.control('Office: 3 assets, already in the project')).toBeVisible();
  await expect(app.text('This file adds and changes nothing.')).toBeVisible();
});
