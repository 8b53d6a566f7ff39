import { rateEntry } from '../../../core/exchangeRates';
import { resolvedOf } from '../../../core/projects/assetLine';
import { allAssets } from '../../../core/projects/assetList';
import type { Project } from '../../../core/projects/project';
import type { Appraiser } from '../../../core/settings';
import { signerOf } from '../../../core/signer';
import type { Locale } from '../../../locales/locale';
import type { Checkpoint } from '../../../core/checkpoint';
import { constantsSheet } from '../constantsSheet';
import { ratesSheet } from '../ratesSheet';
import { assetsSheet } from './assetsSheet';
import { classesSheet } from './classesSheet';
import { costLinesSheet } from './costLinesSheet';
import { blankLineBy, constantsOfCurves, curvesOnOffer } from './curves';
import { indexFiguresSheet } from './indexFigures';
import { indicesSheet } from './indicesSheet';
import { listsSheet } from './listsSheet';
import { placesOf } from './places';
import { projectInputsSheet } from './projectInputs';
import { projectSummary } from './projectSummary';
import { reconciliationSheet } from './reconciliationSheet';
import { writeSheets } from './writeSheets';

/** An entry for each currency that has a rate, or in which an asset has an amount. */
function ratesNamed(project: Project) {
  const codes = new Set<string | null>(project.exchangeRates.map(({ currency }) => currency));
  for (const { replacementCurrency, params, costLines } of allAssets(project.assets)) {
    codes.add(replacementCurrency).add(params.indexation.currency);
    for (const { currency } of costLines) codes.add(currency);
  }
  return [...codes].flatMap((code) => (code === null ? [] : rateEntry(project, code)));
}

/** A row for each asset, live from the classes, indices and rates to the totals. A draft names this device's signer. */
export function buildProjectWorkbook(
  project: Project,
  device: Appraiser,
  locale: Locale,
  checkpoint?: Checkpoint,
): Promise<Uint8Array> {
  const taken = new Set<string>();
  const curves = curvesOnOffer(project);
  const constants = constantsSheet(constantsOfCurves(curves, locale), locale, taken);
  const valuation = { ...resolvedOf(blankLineBy(curves[0]!, project)), exchangeRates: ratesNamed(project) };
  const rates = ratesSheet({ valuation, locale }, taken);
  const inputs = projectInputsSheet(project, locale, taken);
  const context = {
    project,
    locale,
    curves,
    taken,
    constants: constants.names,
    inputs: inputs.names,
    rateIn: rates.rateIn,
  };

  const classes = classesSheet(context);
  const figures = indexFiguresSheet(context);
  const indices = indicesSheet(figures, context);
  const costLines = costLinesSheet(context);
  const sheets = { ...context, classes, figures, indices, costLines };
  const places = placesOf(project, locale);
  const assets = assetsSheet(places, sheets);
  const summary = projectSummary(places, signerOf(project, device), { ...sheets, assets });
  const lists = listsSheet({ ...sheets, assets });

  const tabs = [
    summary,
    assets,
    reconciliationSheet(lists, { ...sheets, assets }),
    lists,
    classes,
    indices,
    figures.table,
    costLines,
    rates.grid,
    inputs.grid,
    constants.grid,
  ];
  return writeSheets(
    tabs.filter((tab) => tab !== undefined),
    checkpoint,
  );
}
