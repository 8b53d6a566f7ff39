import { inParts } from '../../core/parts';
import { sum } from '../../core/statistics/summary';
import { calculatedText, headlineOf, type Fact } from '../../locales/describeOutcome';
import { describeReason } from '../../locales/describeReason';
import { DASH, shown } from '../../locales/printNumber';
import { amountInWords } from '../../locales/words';
import { appraiserFacts, engagementFacts, reportTitle, stated, type DocumentSubject } from '../facts';
import { factStrip, hint, html, jpegImage, type Content, type Markup } from './html';
import { letterhead } from './statements';

/** In characters: a title that takes one line, and one that is set smaller. */
const TITLE = { oneLine: 30, long: 60 };
const COLUMNS = 3;
const CHARACTERS_PER_LINE = 28;
/** In points: what the photo and the facts share on a Letter page, what takes from it, and the photo's least and most. */
const ROOM = {
  shared: 435,
  letterhead: 50,
  moreTitle: 36,
  remark: 20,
  otherValues: 56,
  line: 13.5,
  row: 19,
  leastPhoto: 70,
  mostPhoto: 280,
  /** About what setting the facts smaller wins back. Short of more, page one goes without its photo. */
  bySmallerFacts: 50,
};

/** About how tall facts stand in their columns. The last takes what is left of its row. */
function heightOf(facts: Fact[]): number {
  const lines = facts.map(({ text }, i) => {
    const columns = i === facts.length - 1 ? COLUMNS - (i % COLUMNS) : 1;
    return Math.ceil(text.length / (columns * CHARACTERS_PER_LINE));
  });
  return sum(inParts(lines, COLUMNS).map((row) => ROOM.row + ROOM.line * Math.max(...row)));
}

/** Where the appraiser departed from the calculation. */
function departures({ valuation, appraisal, locale }: DocumentSubject): string[] {
  const { t } = locale;
  const { calculated, isOverridden, finalValue } = appraisal;
  if (finalValue === null) return [];
  const beside = calculated
    ? ` · ${t('adopted.calculated')}: ${calculatedText(calculated, valuation.currency, locale)}`
    : '';
  return [
    ...(calculated && isOverridden
      ? [t(appraisal.averaged?.weights ? 'evidence.weighted' : 'results.overridden')]
      : []),
    ...(valuation.adopted ? [t('adopted.flag') + beside] : []),
  ];
}

interface Headline {
  label: string;
  text: string | null;
  /** The figure in words, or why there is none. */
  words: string;
  share?: string | null;
  others: Fact[];
  /** What a reader must know of the figure. */
  remarks: string[];
}

/** The figure that the basis of value states, in figures and in words, over the other values stated. */
const conclusion = ({ label, text, words, share, others, remarks }: Headline): Content =>
  html`<b>${label}</b>
    ${text && html`<div class="amount">${text}</div>`}
    <div>${words}</div>
    ${share && hint(share)} ${factStrip(others)}
    ${remarks.map((remark) => html`<p><b>${remark}</b></p>`)}`;

interface Cover {
  title: string;
  isDraft: boolean;
  headline: Headline;
  facts: Fact[];
  leadPhoto?: string;
}

/** Page one, which stands alone. */
export function coverPage(
  { title, isDraft, headline, facts, leadPhoto }: Cover,
  subject: Pick<DocumentSubject, 'statements' | 'appraiser' | 'locale'>,
): Markup {
  const { t } = subject.locale;
  const signer = appraiserFacts(subject);
  const firm = letterhead(subject);
  // The photo gives way to the facts, so that page one stays one page even as WebKit prints it, 7 % larger.
  const room =
    ROOM.shared -
    heightOf(facts) -
    heightOf(signer) -
    (firm ? ROOM.letterhead : 0) -
    (title.length > TITLE.oneLine ? ROOM.moreTitle : 0) -
    (headline.others.length > 0 ? ROOM.otherValues : 0) -
    headline.remarks.length * ROOM.remark;
  const photo = room + ROOM.bySmallerFacts >= ROOM.leastPhoto && leadPhoto;
  const photoHeight = Math.min(Math.max(room, ROOM.leastPhoto), ROOM.mostPhoto);

  return html`<header class="cover ${room < (photo ? ROOM.leastPhoto : 0) && 'crowded'}">
    ${firm}
    <div class="masthead">
      <span>${t('report.title')}</span>
      ${isDraft && html`<span class="marked">${t('status.draft')}</span>`}
    </div>
    <h1 class="typed ${title.length > TITLE.long && 'long'}">${title}</h1>
    ${photo && html`<div class="lead" style="--room: ${photoHeight}pt">${jpegImage(photo, title)}</div>`}
    <div class="conclusion">${conclusion(headline)}</div>
    ${factStrip(facts)} ${factStrip(signer)}
    <p class="colophon quiet">${t('report.madeWith')}</p>
  </header>`;
}

function valuationHeadline(subject: DocumentSubject): Headline {
  const { valuation, appraisal, locale } = subject;
  const { t } = locale;
  const { value, text, ...headline } = {
    ...headlineOf(valuation, appraisal, locale),
    remarks: departures(subject),
  };
  if (appraisal.reason)
    return {
      ...headline,
      label: t('results.noFinalValue'),
      text,
      words: describeReason(appraisal.reason, locale),
    };
  return {
    ...headline,
    text: text ?? DASH,
    words: value === null ? t('evidence.noShare') : amountInWords(value, valuation.currency, locale.language),
  };
}

export function cover(subject: DocumentSubject, leadPhoto: string | undefined): Markup {
  const { valuation, locale } = subject;
  const { t } = locale;
  const { asset } = valuation;
  const description = [t(`assetType.${asset.type}`), asset.brand, asset.model, shown(asset.yearMade, String)];
  const facts = [
    ...stated([
      [t('report.asset'), description.filter((part) => part.trim()).join(' · ')],
      [t('field.serial'), asset.serial],
      [t('field.location'), asset.location],
    ]),
    ...engagementFacts(subject),
    { label: t('field.valuationDate'), text: locale.longDate(valuation.valuationDate) },
  ];
  return coverPage(
    {
      title: reportTitle(subject),
      isDraft: valuation.status === 'draft',
      headline: valuationHeadline(subject),
      facts,
      leadPhoto,
    },
    subject,
  );
}
