import { plantOf } from '../../dev/bench/plant';
import { upload } from '../../dev/driver';
import { exportOf } from '../../dev/samples/exportOf';
import { expect, test } from './fixtures';

test('the screen outlives a job with many steps of progress', async ({ app }) => {
  await app.giveFiles(
    'Import',
    upload('plant.json', await exportOf([{ ...plantOf(10_000), title: 'Plant' }])),
  );
  await expect(app.control(/^Plant/)).toBeVisible({ timeout: 120_000 });
  await app.go(/^Plant/, 'Results', 'Excel');
  await expect(app.text(/is downloading/)).toBeVisible({ timeout: 60_000 });
});
