import { partsOf } from '../../../core/formulas/expression';
import { CURVES, type CurveId } from '../../../core/methods/curves';
import { stepsOfCurve } from '../../../core/methods/percentGood';
import { classFiguresOf } from '../../../core/projects/lineFigures';
import { isValuedByClass } from '../../../core/projects/lineWorking';
import type { Fact } from '../../../locales/describeOutcome';
import { inSymbols } from '../../../locales/describeStep';
import type { Locale } from '../../../locales/locale';
import { constantLister, type ConstantGroup } from '../../constantsInUse';
import type { ProjectSubject } from '../../projectFacts';
import { factStrip, factTable, html, together, type Content } from '../html';
import { appendixBlocks } from '../sections';
import { sharesStated } from './amounts';
import { classBlocks, factOf, rateBlocks, seriesBlocks } from './assumptions';

const paragraph = (...sentences: (string | false)[]) =>
  sentences.some(Boolean) && html`<p>${sentences.filter(Boolean).join(' ')}</p>`;

/** The steps from an age to a percent good. */
function curveFormulas(curve: CurveId, locale: Locale): Fact {
  const steps = partsOf('step', [stepsOfCurve(CURVES[curve]).g], ({ kind }) => kind !== 'input');
  const formulas = [
    ...steps.map((step) => inSymbols(step, locale)),
    locale.word(`projectReport.limitOf.${curve}`),
  ];
  const unbroken = formulas.filter(Boolean).map((formula) => formula.replace(/ /g, '\u00a0'));
  return { label: locale.t(`method.${curve}`), text: unbroken.join('\u2003·\u2003') };
}

/** A formula shows its own constants, so only the tables that it looks figures up in are left to print. */
const tablesOf = (groups: ConstantGroup[]): ConstantGroup[] =>
  groups.filter(({ tables }) => tables.length > 0).map((group) => ({ ...group, scalars: [] }));

/** How a line is worked out, and all that it assumes: enough to recompute any line of the schedule. */
export function methodBlocks(subject: ProjectSubject): Content[] {
  const { project, lines, locale } = subject;
  const { t } = locale;
  const figures = lines.filter(isValuedByClass).map(classFiguresOf);
  const curves = [...new Set(figures.map(({ curve }) => curve))];
  const { ofCurve, ofRounding } = constantLister(locale);
  const shares = sharesStated(subject);
  const formulas = [
    { label: t('projectReport.costNew'), text: 'V = C × I₁ ÷ I₀ × r' },
    ...curves.map((curve) => curveFormulas(curve, locale)),
    { label: t('projectReport.lineValue'), text: 'q × V × g × (1 − o₁) × (1 − o₂)' },
  ];
  const byClass = [
    paragraph(
      t('projectReport.byClassMethod', { year: project.valuationDate.slice(0, 4) }),
      t('projectReport.blanks'),
      figures.some(({ whenBought }) => whenBought) && t('projectReport.usedMethod'),
    ),
    html`<div class="formulas whole">${factTable(formulas)}</div>`,
    ...appendixBlocks(tablesOf(curves.flatMap(ofCurve)), locale),
  ];

  return [
    ...(curves.length > 0 ? byClass : []),
    paragraph(
      lines.some(({ source }) => source === 'methods') && t('projectReport.ownMethod'),
      lines.some(({ source }) => source === 'adopted') && t('projectReport.adoptedMethod'),
    ),
    together(
      paragraph(t(`projectReport.rounding.${project.roundingMode}`)),
      project.roundingMode === 'auto' &&
        appendixBlocks(tablesOf(ofRounding(t('projectReport.steps'))), locale),
    ),
    shares.length > 0 &&
      together(
        paragraph(t('projectReport.liquidation')),
        factStrip(shares.flatMap((share) => factOf(share, project[share.key], locale))),
      ),
    ...classBlocks(subject),
    ...seriesBlocks(subject),
    ...rateBlocks(subject),
  ].filter(Boolean);
}
