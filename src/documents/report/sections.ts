import { remainingLife } from '../../core/age';
import { SHARED_FIELDS } from '../../core/fields/shared';
import { inParts } from '../../core/parts';
import type { AssetPhoto } from '../../core/valuation';
import type { Fact } from '../../locales/describeOutcome';
import type { Locale } from '../../locales/locale';
import { inYears } from '../../locales/names';
import type { ConstantGroup } from '../constantsInUse';
import { assetFacts, fieldFacts, stated, type DocumentSubject } from '../facts';
import { factStrip, factTable, hint, html, jpegImage, together, type Content } from './html';

const OBSOLESCENCE = [
  [SHARED_FIELDS.functionalPercent, SHARED_FIELDS.functionalReason],
  [SHARED_FIELDS.economicPercent, SHARED_FIELDS.economicReason],
] as const;

export function obsolescence(subject: DocumentSubject): Content {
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

/** The useful life is followed by what is left of it, and by the effective age where that is what it counts from. */
function sheetFacts(subject: DocumentSubject): Fact[] {
  const { valuation, locale } = subject;
  const { t } = locale;
  const left = remainingLife(valuation);
  const ofLife = [
    ...fieldFacts([SHARED_FIELDS.effectiveAgeYears], subject),
    ...stated([
      [
        t('field.remainingLifeYears'),
        left !== null && t('unit.yearCount', inYears(Math.max(left, 0), locale)),
      ],
    ]),
  ];
  const facts = assetFacts(subject);
  const labels = facts.map(({ label }) => label);
  const after = Math.max(
    labels.lastIndexOf(t('field.usefulLifeYears')),
    labels.lastIndexOf(t('field.usefulLifeSource')),
  );
  return facts.flatMap((fact, i) => (i === after ? [fact, ...ofLife] : fact));
}

export function technicalSheet(subject: DocumentSubject): Content[] {
  const { notes } = subject.valuation.asset;
  return [
    null,
    factTable(sheetFacts(subject)),
    obsolescence(subject),
    notes.trim() && html`<h3>${subject.locale.t('field.notes')}</h3><p class="typed">${notes}</p>`,
  ];
}

type PrintedPhoto = AssetPhoto & { base64: string };

/** The photos whose JPEGs are at hand, each with its own. */
export const withJpegs = <Photo extends AssetPhoto>(photos: Photo[], jpegs: ReadonlyMap<string, string>) =>
  photos.flatMap((photo) => {
    const base64 = jpegs.get(photo.id);
    return base64 ? [{ ...photo, base64 }] : [];
  });

export function photoBlocks(
  printed: PrintedPhoto[],
  { valuation, locale: { t } }: DocumentSubject,
): Content[] {
  const figures = printed.map(({ base64, caption }, i) => {
    const name = t('photos.numbered', { number: String(i + 1) });
    return html`<figure>${jpegImage(base64, name)}<figcaption class="typed"><b>${name}</b> ${caption}</figcaption></figure>`;
  });
  const pairs = inParts(figures, 2).map((pair) => html`<div class="photos whole">${pair}</div>`);
  const leftOut = valuation.photos.length - printed.length;
  return leftOut ? [...pairs, hint(t('transfer.photosLeftOut', { count: leftOut }))] : pairs;
}

const constantGroup = (title: string, ...contents: Content[]) =>
  html`<div class="constants whole"><h3>${title}</h3><div>${contents}</div></div>`;

export function appendixBlocks(groups: ConstantGroup[], locale: Locale): Content[] {
  const show = (value: number) => locale.print.asRead(value, Number.isInteger(value) ? 'amount' : 'other');
  return groups.map(({ title, scalars, tables }) =>
    constantGroup(
      title,
      factStrip(
        scalars.map(({ label, value, isPercentage }) => ({
          label,
          text: isPercentage ? locale.print.percent(value, 0) : show(value),
        })),
      ),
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
