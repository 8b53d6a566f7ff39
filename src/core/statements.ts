import type { Appraisal } from './appraise';
import type { TextKey } from './fields/wording';
import { METHODS } from './methods';
import type { Report } from './valuation';

const APPROACHES = ['market', 'cost', 'income'] as const;

/** What the work came to, as far as it decides which statements a report makes. */
export interface Findings {
  /** Those in which some method gave a value. */
  approaches: (typeof APPROACHES)[number][];
  orderlyValue: number | null;
  forcedValue: number | null;
}

export const findingsOf = ({ pool, orderlyValue, forcedValue }: Appraisal): Findings => ({
  approaches: pool.map(({ method }) => (METHODS[method].group === 'market' ? 'market' : 'cost')),
  orderlyValue,
  forcedValue,
});

/** False for a report that was completed before the app had statements: its signer never saw them. */
export const makesStatements = ({ status, completedOn }: Report): boolean =>
  status === 'draft' || completedOn !== null;

/** The texts that a report states, by where they stand in it. The disclaimer is in every report. */
export function textsStated(report: Report, { approaches, orderlyValue, forcedValue }: Findings) {
  const stated = (keys: TextKey[]) => (makesStatements(report) ? keys : []);
  const values = new Set<Report['basisOfValue']>([
    report.basisOfValue,
    orderlyValue === null ? null : 'orderlyLiquidation',
    forcedValue === null ? null : 'forcedLiquidation',
  ]);
  return {
    scope: stated(['scopeOfWork']),
    definitions: stated([...values].flatMap((basis) => (basis ? (`${basis}Definition` as const) : []))),
    notUsed: stated(
      APPROACHES.filter((one) => !approaches.includes(one)).map((one) => `${one}NotUsed` as const),
    ),
    certification: stated(['certification']),
  };
}

/** The date chosen, or else the day of completion. A draft has none until one is chosen. */
export const reportDateOf = ({ reportDate, status, completedOn }: Report): string | null =>
  reportDate ?? (status === 'complete' ? completedOn : null);

/** The last day on which a report holds. Six months from 31 August end with February. */
export function validUntil(report: Report): string | null {
  const from = reportDateOf(report);
  if (!from || !report.validity) return null;
  const count = Number(report.validity.slice(1, -1));
  const end = new Date(from);
  const day = end.getUTCDate();
  if (report.validity.endsWith('D')) end.setUTCDate(day + count);
  else {
    end.setUTCMonth(end.getUTCMonth() + count + 1, 0);
    end.setUTCDate(Math.min(day, end.getUTCDate()));
  }
  return end.toISOString().slice(0, 10);
}

/**
 * What the appraiser said of the inspection, or null if nothing: a blank date does not mean that there was none.
 * It runs from `date` to `last`, which take in the days on which a project's assets were seen.
 */
export function inspectionOf({ inspection, inspectionDate, inspectedBy }: Report, seenOn: string[] = []) {
  if (inspection === 'notInspected') return { wasMade: false, date: null, last: null, name: '' };
  const name = inspectedBy.trim();
  const [date = null, ...later] = [...new Set(seenOn.concat(inspectionDate ?? []))].sort();
  return inspection || date || name ? { wasMade: true, date, last: later.at(-1) ?? null, name } : null;
}
