import { appraise } from '../../core/appraise';
import { isCurveMethod } from '../../core/choices';
import {
  ageAndUseFacts,
  appraiserFacts,
  engagementFacts,
  identityFacts,
  stated,
  termsFacts,
  type DocumentSubject,
} from '../facts';
import { comparablesSheet } from './comparablesSheet';
import { constantsSheet } from './constantsSheet';
import { Grid, spanningCell, textCell } from './grid';
import { inputsSheet } from './inputsSheet';
import { methodsSheet } from './methodsSheet';
import { subsetsSheet } from './subsetsSheet';
import { summarySheet } from './summarySheet';
import { writeXlsx } from './writeXlsx';

function factsSheet(subject: DocumentSubject): Grid {
  const { t, longDate } = subject.locale;
  const { asset, valuationDate } = subject.valuation;
  const grid = new Grid(t('report.technicalSheet'), [36, 90]);
  grid.add(spanningCell(grid.title, 'title'));
  grid.add(spanningCell(t('workbook.factsLegend'), 'quiet'));
  const notes = stated([[t('field.notes'), asset.notes]]);
  const date = stated([[t('field.valuationDate'), longDate(valuationDate)]]);
  for (const facts of [
    [...identityFacts(subject), ...ageAndUseFacts(subject), ...notes],
    [...engagementFacts(subject), ...date],
    appraiserFacts(subject),
    termsFacts(subject),
  ]) {
    if (facts.length > 0) grid.add();
    for (const { label, text } of facts) grid.add(textCell(label, 'quiet'), spanningCell(text));
  }
  return grid;
}

/** The workbook's sheets, in the order of its tabs. Every derived figure is a formula. */
export function layOutWorkbook(subject: DocumentSubject): Grid[] {
  const { selected } = appraise(subject.valuation);
  const constants = constantsSheet(subject);
  const { grid: inputsGrid, inputs } = inputsSheet(subject, constants.names);
  const context = { ...subject, constants: constants.names, inputs };
  // Asked for first, so that the input most often changed heads its sheet.
  if (selected.some(isCurveMethod)) inputs.replacementValue();

  const depreciating = selected.filter((method) => method !== 'regression');
  const { grid: methodsGrid, valueCells } = methodsSheet(depreciating, context);
  const comparables = selected.includes('regression') ? comparablesSheet(context) : null;
  if (comparables) valueCells.set('regression', comparables.valueCell);
  const subsets = selected.length > 0 ? subsetsSheet(valueCells, context) : null;

  return [
    summarySheet(valueCells, subsets?.recommendedCells ?? [], context),
    factsSheet(subject),
    inputsGrid,
    ...(depreciating.length > 0 ? [methodsGrid] : []),
    ...(comparables ? [comparables.grid] : []),
    ...(subsets ? [subsets.grid] : []),
    constants.grid,
  ];
}

export const buildWorkbook = (subject: DocumentSubject): Uint8Array => writeXlsx(layOutWorkbook(subject));
