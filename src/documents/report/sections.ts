import { SHARED_FIELDS } from '../../core/fields/shared';
import type { AssetPhoto } from '../../core/valuation';
import type { Locale } from '../../locales/locale';
import type { ConstantGroup } from '../constantsInUse';
import { assetFacts, fieldFacts, termsFacts, type DocumentSubject } from '../facts';
import { factStrip, factTable, hint, html, jpegImage, together, type Content } from './html';

const passage = (label: string, text: string) =>
  text.trim() && html`<h3>${label}</h3><p class="typed">${text}</p>`;

const OBSOLESCENCE = [
  [SHARED_FIELDS.functionalPercent, SHARED_FIELDS.functionalReason],
  [SHARED_FIELDS.economicPercent, SHARED_FIELDS.economicReason],
] as const;

function obsolescence(subject: DocumentSubject): Content {
  const { t } = subject.locale;
  const facts = OBSOLESCENCE.flatMap(([share, reason]) =>
    fieldFacts([share], subject).map(({ label }) => ({
      label,
      text: fieldFacts([share, reason], subject)
        .map(({ text }) => text)
        .join(' · '),
    })),
  );
  return (
    facts.length > 0 &&
    together(
      html`<h3>${t('evidence.obsolescence')}</h3>`,
      factTable(facts),
      hint(t('evidence.obsolescenceHint')),
    )
  );
}

export const technicalSheet = (subject: DocumentSubject): Content[] => [
  null,
  factTable(assetFacts(subject)),
  obsolescence(subject),
  passage(subject.locale.t('field.notes'), subject.valuation.asset.notes),
];

type PrintedPhoto = AssetPhoto & { base64: string };

export function photoBlocks(
  printed: PrintedPhoto[],
  { valuation, locale: { t } }: DocumentSubject,
): Content[] {
  const figures = printed.map(({ base64, caption }, i) => {
    const name = t('photos.numbered', { number: String(i + 1) });
    return html`<figure>${jpegImage(base64, name)}<figcaption class="typed"><b>${name}</b> ${caption}</figcaption></figure>`;
  });
  const pairs = figures.flatMap((figure, i) =>
    i % 2 ? [] : html`<div class="photos whole">${figure}${figures[i + 1]}</div>`,
  );
  const leftOut = valuation.photos.length - printed.length;
  return leftOut ? [...pairs, hint(t('transfer.photosLeftOut', { count: leftOut }))] : pairs;
}

/** A text up to this long stays on the signature's page, so that nobody signs a page with nothing on it. */
const KEPT_WITH_SIGNATURE = 1500;

export function termsBlocks(subject: DocumentSubject): Content[] {
  const { t } = subject.locale;
  const { appraiserName, appraiserTitle, firm, licenceNumber } = subject.appraiser;
  const licence = licenceNumber.trim() && `${t('field.licenceNumber')}: ${licenceNumber}`;
  const signature = html`<div class="signature whole">
    <div class="quiet">${t('report.signature')}</div>
    <b class="typed">${appraiserName}</b>
    ${[appraiserTitle, firm, licence].map((line) => html`<div class="typed">${line}</div>`)}
  </div>`;
  const terms = termsFacts(subject);
  const blocks = [terms.map(({ label, text }) => passage(label, text)), signature];
  return terms.every(({ text }) => text.length <= KEPT_WITH_SIGNATURE) ? [blocks] : [null, blocks];
}

const constantGroup = (title: string, ...contents: Content[]) =>
  html`<div class="constants whole"><h3>${title}</h3><div>${contents}</div></div>`;

export function appendixBlocks(groups: ConstantGroup[], locale: Locale): Content[] {
  const show = (value: number) => locale.print.asRead(value, Number.isInteger(value) ? 'amount' : 'other');
  return groups.map(({ title, scalars, tables }) =>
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
