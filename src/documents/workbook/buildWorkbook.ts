import { ASSET_FIELDS } from '../../core/fields/asset';
import { SHARED_FIELDS } from '../../core/fields/shared';
import { constantsInUse } from '../constantsInUse';
import {
  appraiserFacts,
  assetFacts,
  engagementFacts,
  fieldFacts,
  termsFacts,
  type DocumentSubject,
} from '../facts';
import { withBoughtUsed } from './boughtUsed';
import { constantsSheet } from './constantsSheet';
import { Grid, spanningCell, textCell } from './grid';
import { inputsSheet } from './inputsSheet';
import { methodsSheets } from './methodsSheet';
import { ratesSheet } from './ratesSheet';
import { subsetsSheet } from './subsetsSheet';
import { summarySheet } from './summarySheet';
import { writeXlsx } from './writeXlsx';

function factsSheet(subject: DocumentSubject): Grid {
  const { t } = subject.locale;
  const grid = new Grid(t('report.technicalSheet'), [36, 90]);
  grid.add(spanningCell(grid.title, 'title'));
  grid.add(spanningCell(t('workbook.factsLegend'), 'quiet'));
  for (const facts of [
    [...assetFacts(subject), ...fieldFacts([ASSET_FIELDS.notes], subject)],
    [...engagementFacts(subject), ...fieldFacts([SHARED_FIELDS.valuationDate], subject)],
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
  const { selected } = subject.appraisal;
  const names = new Set<string>();
  const answered = { ...subject, valuation: withBoughtUsed(subject.valuation, true) };
  const constants = constantsSheet(constantsInUse(selected, answered), subject.locale, names);
  const rates = ratesSheet(subject, names);
  const tables = { ...subject, constants: constants.names, rateIn: rates.rateIn };
  const { grid: inputsGrid, inputs } = inputsSheet(tables, names);
  const context = { ...tables, inputs };
  const { grids, valueCells } = methodsSheets(context);
  const subsets = selected.length > 0 ? subsetsSheet(valueCells, context) : null;

  return [
    summarySheet(valueCells, subsets?.recommendedCells ?? [], context),
    factsSheet(subject),
    inputsGrid,
    ...(rates.grid.names.size > 0 ? [rates.grid] : []),
    ...grids,
    ...(subsets ? [subsets.grid] : []),
    constants.grid,
  ];
}

export const buildWorkbook = (subject: DocumentSubject): Uint8Array => writeXlsx(layOutWorkbook(subject));
