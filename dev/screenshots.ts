import { execFileSync } from 'node:child_process';
import { upload } from './driver';
import { drawPhoto } from './samples/drawPhoto';
import { exportOf } from './samples/exportOf';
import { clientsRegisterOf, plantUnderWay } from './samples/project';
import { demoValuations, SAMPLE_APPRAISER } from './samples/valuations';
import { withWebBuild } from './webBuild';

// Remakes the README's pictures from the web build. It needs Poppler's pdftoppm and ImageMagick's mogrify.

const FOLDER = 'docs/images';
const REPORT_PAGES = { report: '1', summary: '2' };

void withWebBuild(async (install) => {
  const app = await install({ locale: 'en-MX', deviceScaleFactor: 1.5 });
  const { page } = app;
  async function capture(name: string) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `${FOLDER}/${name}.png` });
  }

  const plant = plantUnderWay();
  await page.clock.setSystemTime(plant.updatedAt);
  const jpeg = await drawPhoto(page, 0);
  await app.giveFiles(
    'Import',
    upload('library.json', await exportOf([plant, ...demoValuations(1)], () => jpeg)),
  );
  await app.text(/imported/).waitFor();
  await app.tap('Settings');
  await app.type('Appraiser name', SAMPLE_APPRAISER.appraiserName);
  await app.type('Firm', SAMPLE_APPRAISER.firm);
  await app.tap('Back');
  await capture('library');

  await app.go(/^Toyota/, 'Next', /^Ross/);
  await app.text('Worked steps').evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
  await capture('method');
  await app.go('Results', 'Library', /^Metalworking plant/);
  await capture('project');
  await app.tap(/^Site visit/);
  await app.tap('Good', 'radio');
  await capture('visit');
  await app.go('Back', 'Results', 'PDF');
  const pdf = await app.printReport();
  for (const [name, only] of Object.entries(REPORT_PAGES))
    execFileSync('pdftoppm', ['-png', '-r', '100', '-f', only, '-singlefile', '-', `${FOLDER}/${name}`], {
      input: pdf,
    });
  await app.tap('Back');
  await capture('results');

  await app.go('Library', 'Project', 'Empty project');
  await app.type('Title', plant.title);
  await app.tap('Import the register');
  await app.giveFiles('Choose a file', upload('assets.csv', Buffer.from(clientsRegisterOf(plant))));
  await app.tap('The whole line', 'radio');
  await capture('register');
  execFileSync('mogrify', ['-strip', '+dither', '-colors', '200', `${FOLDER}/*.png`]);
});
