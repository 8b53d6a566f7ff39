import type { Fact } from '../../locales/describeOutcome';
import { contactLines, type DocumentSubject } from '../facts';
import { factTable, html, together, type Content } from './html';

/** All that these blocks are made from, whatever kind of record is reported on. */
type Signed = Pick<DocumentSubject, 'statements' | 'appraiser' | 'locale'>;

/** A text up to this long is kept on one page, with its heading or with the signature under it. */
const KEPT_WHOLE = 1500;

const areShort = (facts: Fact[]) => facts.map(({ text }) => text).join('').length <= KEPT_WHOLE;
const paragraph = ({ text }: Fact) => html`<p class="typed">${text}</p>`;

function headed(heading: string, facts: Fact[], body: Content): Content[] {
  if (facts.length === 0) return [];
  const block = html`<h3>${heading}</h3>${body}`;
  return [areShort(facts) ? together(block) : block];
}

const passage = (fact: Fact) => headed(fact.label, [fact], paragraph(fact));

/** The firm's logo and name, 50 points tall with the space beneath. Without a logo there is none. */
export const letterhead = ({ appraiser: { logo, firm }, locale }: Signed): Content =>
  logo &&
  html`<div style="display: flex; align-items: center; justify-content: space-between; gap: 16pt; min-height: 42pt; margin-bottom: 8pt">
    <img src="data:image/png;base64,${logo}" alt="${locale.t('field.logo')}" style="flex: none; max-width: 150pt; max-height: 42pt" />
    <b class="typed figure">${firm}</b>
  </div>`;

/** The section on the scope of work: what was done, the inspection, and what each value means. */
export function scopeBlocks({ statements: { scope, inspection, definitions }, locale }: Signed): Content[] {
  const blocks = [
    ...[...scope, ...inspection].map(paragraph),
    ...headed(locale.t('statements.definitions'), definitions, factTable(definitions)),
  ];
  return areShort(scope) ? blocks : [null, ...blocks];
}

export const approachesNotUsed = ({ statements: { notUsed }, locale }: Signed): Content[] =>
  headed(locale.t('statements.notUsed'), notUsed, factTable(notUsed));

function signature({ appraiser, locale: { t } }: Signed): Content {
  const { appraiserName, appraiserTitle, firm, licenceNumber } = appraiser;
  const licence = licenceNumber.trim() && `${t('field.licenceNumber')}: ${licenceNumber}`;
  return html`<div class="signature whole">
    <div class="quiet">${t('report.signature')}</div>
    <b class="typed">${appraiserName}</b>
    ${[appraiserTitle, firm, licence].map((line) => html`<div class="typed">${line}</div>`)}
    ${contactLines(appraiser).map((line) => html`<div class="typed quiet">${line}</div>`)}
  </div>`;
}

/** The closing section. Its last passage stays with the signature, so that nobody signs an empty page. */
export function termsBlocks(subject: Signed): Content[] {
  const { terms, certification, inspection } = subject.statements;
  const passages = [
    ...terms.map(passage),
    ...certification.map((fact) => headed(fact.label, [fact], [fact, ...inspection].map(paragraph))),
  ];
  const facts = [...terms, ...certification];
  const closing = [passages.pop(), signature(subject)];
  const blocks = [...passages, areShort(facts.slice(-1)) ? together(closing) : closing];
  return areShort(facts.slice(0, 1)) ? blocks : [null, ...blocks];
}
