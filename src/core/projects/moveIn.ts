import { withOwnCurrency } from '../amounts';
import { appraise } from '../appraise';
import { NO_HISTORY } from '../fields/history';
import { UNSIGNED } from '../lifecycle';
import { withoutPresumedAnswers } from '../unconfirmed';
import type { Valuation } from '../valuation';
import { lineOf } from './assetLine';
import { withNewAssets } from './edits';
import type { Project, ProjectRecord } from './project';

/**
 * Its amounts stay in the currency that they were typed in. An adopted value and a book value can have none of
 * their own, so in another currency they go. A project asks for no confirmations, so what an upgrade presumed is asked anew.
 */
function asAssetOf(project: ProjectRecord, valuation: Valuation, classId: string | null): Valuation {
  const { currency, valuationDate, roundingMode } = project;
  const draft = withoutPresumedAnswers({ ...valuation, ...UNSIGNED, ...NO_HISTORY, wasComplete: false });
  const asset =
    draft.currency === currency ? draft : { ...withOwnCurrency(draft, currency, 'old'), bookValue: null };
  return { ...asset, classId, valuationDate, roundingMode, exchangeRates: [] };
}

/** What moving a single valuation into the project would do to it. */
export function previewMove(project: ProjectRecord, valuation: Valuation, classId: string | null) {
  const line = lineOf(project, asAssetOf(project, valuation, classId));
  const { finalValue, orderlyValue, forcedValue } = appraise(valuation);
  const figures = [
    { figure: 'value', before: finalValue, after: line.value },
    { figure: 'orderly', before: orderlyValue, after: line.orderlyValue },
    { figure: 'forced', before: forcedValue, after: line.forcedValue },
  ] as const;
  const isConverted = valuation.currency !== project.currency;
  return {
    line,
    changes: figures.filter(({ before, after }) => before !== after || (isConverted && before !== null)),
    losesSignature: valuation.status === 'complete',
    losesAdoptedValue: isConverted && (valuation.adopted?.value ?? null) !== null,
  };
}

export const withMovedIn = (
  project: Project,
  valuations: readonly Valuation[],
  classId: string | null,
): Project =>
  withNewAssets(
    project,
    valuations
      .filter(({ id, projectId }) => projectId === null && !project.assets.places.has(id))
      .map((valuation) => asAssetOf(project, valuation, classId)),
  );
