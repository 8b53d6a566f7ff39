import { appraise } from '../../core/appraise';
import type { MethodId } from '../../core/choices';
import type { PaperSize } from '../../core/settings';
import type { AssetPhoto } from '../../core/valuation';
import { constantsInUse } from '../constantsInUse';
import { ageAndUseFacts, identityFacts, termsFacts, type DocumentSubject } from '../facts';
import { cover, reportTitle } from './cover';
import { footer } from './footer';
import { factStrip, factTable, html, jpegImage, type Content } from './html';
import { ledger } from './ledger';
import { stylesheet } from './stylesheet';
import { working } from './workings';

export interface ReportJob extends DocumentSubject {
  paperSize: PaperSize;
  /** iOS's printer is given the margins itself, and the page's own might be added to them. */
  printerSetsPage?: boolean;
  /** JPEGs as base64, by photo id. A photo that is not here is left out, and the report says so. */
  photos: ReadonlyMap<string, string>;
}

type PrintedPhoto = AssetPhoto & { base64: string };

const together = (...contents: Content[]) => html`<div class="whole">${contents}</div>`;
const passage = (label: string, text: string) =>
  text.trim() && html`<h3>${label}</h3><p class="typed">${text}</p>`;

function photoBlocks(printed: PrintedPhoto[], { valuation, locale: { t } }: ReportJob): Content[] {
  const figures = printed.map(({ base64, caption }, i) => {
    const name = t('photos.numbered', { number: String(i + 1) });
    return html`<figure>${jpegImage(base64, name)}<figcaption class="typed"><b>${name}</b> ${caption}</figcaption></figure>`;
  });
  const pairs = figures.flatMap((figure, i) =>
    i % 2 ? [] : html`<div class="photos whole">${figure}${figures[i + 1]}</div>`,
  );
  const leftOut = valuation.photos.length - printed.length;
  return leftOut
    ? [...pairs, html`<p class="quiet">${t('transfer.photosLeftOut', { count: leftOut })}</p>`]
    : pairs;
}

/** A text up to this long stays on the signature's page, so that nobody signs a page with nothing on it. */
const KEPT_WITH_SIGNATURE = 1500;

function termsBlocks(job: ReportJob): Content[] {
  const { t } = job.locale;
  const { appraiserName, appraiserTitle, firm, licenceNumber } = job.appraiser;
  const licence = licenceNumber.trim() && `${t('settings.licenceNumber')}: ${licenceNumber}`;
  const signature = html`<div class="signature whole">
    <div class="quiet">${t('report.signature')}</div>
    <b class="typed">${appraiserName}</b>
    ${[appraiserTitle, firm, licence].map((line) => html`<div class="typed">${line}</div>`)}
  </div>`;
  const terms = termsFacts(job);
  const blocks = [terms.map(({ label, text }) => passage(label, text)), signature];
  return terms.every(({ text }) => text.length <= KEPT_WITH_SIGNATURE) ? [blocks] : [null, blocks];
}

const constantGroup = (title: string, ...contents: Content[]) =>
  html`<div class="constants whole"><h3>${title}</h3><div>${contents}</div></div>`;

function appendixBlocks(methods: MethodId[], { valuation, locale }: ReportJob): Content[] {
  const show = (value: number) => locale.print.asRead(value, Number.isInteger(value) ? 'amount' : 'other');
  return constantsInUse(valuation, locale, methods).map(({ title, scalars, tables }) =>
    constantGroup(
      title,
      factStrip(scalars.map(({ label, value }) => ({ label, text: show(value) }))),
      tables.map(
        ({ label, rows }) => html`<table class="lookup">
          <caption>${label}</caption>
          <tr>${rows.map((row) => html`<th scope="col">${row.label}</th>`)}</tr>
          <tr>${rows.map((row) => html`<td>${show(row.value)}</td>`)}</tr>
        </table>`,
      ),
    ),
  );
}

/** WebKit ignores "break-after: avoid", so a heading is wrapped with the first block that follows it. */
const section = (heading: string, [first, ...rest]: Content[]) =>
  html`<section>${together(html`<h2>${heading}</h2>`, first)}${rest}</section>`;

/** The report as one self-contained page of HTML, which can load nothing and run nothing. */
export function buildReport(job: ReportJob): string {
  const { valuation, locale, photos, paperSize } = job;
  const { t } = locale;
  const methods = appraise(valuation).pool.map(({ method }) => method);
  const { rules: footerRules, stamp } = footer(job);
  const printed = valuation.photos.flatMap((photo) => {
    const base64 = photos.get(photo.id);
    return base64 ? { ...photo, base64 } : [];
  });

  const sections: Content[] = [];
  const addSection = (title: string, blocks: Content[]) => {
    if (blocks.length > 0) sections.push(section(`${sections.length + 1}. ${title}`, blocks));
  };
  addSection(t('report.technicalSheet'), [
    null,
    factTable([...identityFacts(job), ...ageAndUseFacts(job)]),
    passage(t('field.notes'), valuation.asset.notes),
  ]);
  addSection(t('report.conclusion'), ledger(job));
  addSection(
    t('report.workings'),
    methods.flatMap((method, i) => {
      const [first, ...rest] = working(method, `${sections.length + 1}.${i + 1}`, job);
      return [together(first), ...rest];
    }),
  );
  addSection(t('photos.title'), photoBlocks(printed, job));
  addSection(t('report.terms'), termsBlocks(job));

  return html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('report.title')} · ${reportTitle(job)}</title>
        <style>${stylesheet(paperSize, job.printerSetsPage)}${footerRules}</style>
      </head>
      <body>
        ${stamp}
        ${cover(job, printed[0]?.base64)} ${sections} ${section(t('report.appendix'), appendixBlocks(methods, job))}
      </body>
    </html>`.source;
}
