import { withParams } from '../edits';
import { blankOf } from '../fields/field';
import { NO_HISTORY } from '../fields/history';
import { COST_LINE_FIELDS } from '../fields/shared';
import { UNSIGNED } from '../lifecycle';
import { METHOD_IDS, type MethodId } from '../methods';
import { REPORT_FIELDS, type Valuation } from '../valuation';
import { lineOf, resolvedOf, type AssetLine } from './assetLine';
import type { ProjectRecord } from './project';
import { inheritedIndices } from './resolve';

const by = (method: MethodId, valuation: Valuation): Valuation => ({
  ...valuation,
  selectedMethods: [method],
  override: null,
});

/** An asset that its class values gets the one method that gives the same unit value. */
function withOwnMethod(line: AssetLine): Valuation {
  const { source, terms, own } = line;
  const { depreciation } = terms.assetClass;
  const resolved = resolvedOf(line);
  if (source === 'indexedCost') {
    const series = inheritedIndices(terms, own) && terms.series;
    const indexSource = series ? series.source || series.name : own.params.indexation.indexSource;
    return by('indexation', withParams(resolved, 'indexation', { depreciation, indexSource }));
  }
  if (source !== 'newValue' && source !== 'costLines') return resolved;
  const byCostLines = by('directCost', withParams(resolved, 'directCost', { depreciation }));
  if (source === 'costLines') return byCostLines;
  const method = METHOD_IDS.find((id) => id === depreciation);
  if (method) return by(method, resolved);
  // A curve without a method of its own depreciates the new value as the only cost line.
  const newValue = {
    ...blankOf(COST_LINE_FIELDS),
    id: own.id,
    label: own.title,
    amount: own.replacementValue,
    currency: own.replacementCurrency,
    source: own.replacementSource,
    date: own.replacementDate,
  };
  return { ...byCostLines, costLines: [newValue] };
}

/** An asset as a draft valuation of one unit, with all that it inherits and its project's report details. */
export const standingAlone = (project: ProjectRecord, asset: Valuation): Valuation => ({
  ...withOwnMethod(lineOf(project, asset)),
  ...Object.fromEntries(Object.entries(project).filter(([key]) => key in REPORT_FIELDS)),
  ...UNSIGNED,
  ...NO_HISTORY,
  wasComplete: false,
  projectId: null,
  classId: null,
  position: null,
  asImported: null,
});
