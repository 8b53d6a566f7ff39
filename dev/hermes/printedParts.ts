import { chromium } from '@playwright/test';
import { projectSubjectOf } from '../../src/documents/projectFacts';
import { projectReportParts } from '../../src/documents/report/project/reportParts';
import { withBlankMargins, withStampPage } from '../../src/documents/report/stampPages';
import { localeFor } from '../../src/locales/locale';
import { mixedPlantOf } from '../bench/plant';
import { LAUNCH_OPTIONS } from '../chromium';
import { printToPdf } from '../driver';
import { SAMPLE_APPRAISER } from '../samples/valuations';
import type { Inputs } from './given';

/** The parts of mixed plants' reports, as `printed/ASSETS/PART.pdf`. Android's web view is Chromium too. */
export async function printedParts(sizes: number[]): Promise<Inputs['files']> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    const files: Inputs['files'] = {};
    for (const count of sizes) {
      const subject = projectSubjectOf(mixedPlantOf(count), SAMPLE_APPRAISER, localeFor('es', ','));
      let part = 0;
      for await (const html of projectReportParts(
        { ...subject, paperSize: 'letter' },
        async () => null,
        () => undefined,
      )) {
        const pdf = await printToPdf(page, part === 0 ? withStampPage(html) : withBlankMargins(html));
        files[`printed/${count}/${++part}.pdf`] = pdf.toString('base64');
      }
    }
    return files;
  } finally {
    await browser.close();
  }
}
