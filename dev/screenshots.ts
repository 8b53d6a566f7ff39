import { execFileSync } from 'node:child_process';
import { upload } from './driver';
import { drawPhoto } from './samples/drawPhoto';
import { exportOf } from './samples/exportOf';
import { sampleProject } from './samples/project';
import { demoValuations, SAMPLE_APPRAISER } from './samples/valuations';
import { withWebBuild } from './webBuild';

// Remakes the README's pictures from the web build. The report's page needs Poppler's pdftoppm.

const FOLDER = 'docs/images';

void withWebBuild(async (install) => {
  const app = await install({ locale: 'en-MX', deviceScaleFactor: 1.5 });
  const { page } = app;
  async function capture(name: string) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `${FOLDER}/${name}.png` });
  }

  const jpeg = await drawPhoto(page, 0);
  await app.giveFiles(
    'Import',
    upload('library.json', await exportOf([sampleProject(120), ...demoValuations(1)], () => jpeg)),
  );
  await app.text(/imported/).waitFor();
  await app.tap('Settings');
  await app.type('Appraiser name', SAMPLE_APPRAISER.appraiserName);
  await app.type('Firm', SAMPLE_APPRAISER.firm);
  await app.tap('Back');
  await capture('library');
  await app.go(/^Toyota/, 'Next', /^Ross/);
  await capture('method');
  await app.go('Results', 'Library', /^Metalworking plant/);
  await capture('project');
  await app.tap(/^Site visit/);
  await app.tap(/^Found/, 'radio');
  await capture('visit');
  await app.go('Back', 'Results', 'PDF');
  execFileSync('pdftoppm', ['-png', '-r', '100', '-singlefile', '-', `${FOLDER}/report`], {
    input: await app.printReport(),
  });
});
