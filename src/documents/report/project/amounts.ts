import { SHARE_FIELDS } from '../../../core/liquidation';
import { remembered } from '../../../core/remembered';
import type { ProjectSubject } from '../../projectFacts';

/** A line or a sum of lines: with cents if it has any or the project does not round. */
export const valueText = (value: number, { project, locale: { print } }: ProjectSubject): string =>
  project.roundingMode === 'none' ? print.cents(value) : print.money(value);

export const valueWithCurrency = (value: number, subject: ProjectSubject): string =>
  `${subject.project.currency} ${valueText(value, subject)}`;

const VALUES = [
  { key: 'value', total: 'total', share: null },
  { key: 'orderlyValue', total: 'orderlyTotal', share: SHARE_FIELDS.orderlyLiquidation },
  { key: 'forcedValue', total: 'forcedTotal', share: SHARE_FIELDS.forcedLiquidation },
] as const;

/** The value, and each liquidation value that every line has. */
export const valuesStated = remembered(({ totals, locale }: ProjectSubject) =>
  VALUES.filter(({ total }) => totals[total] !== null).map((value) => ({
    ...value,
    heading: locale.t(`schedule.column.${value.key}`),
  })),
);

/** The percentages behind those liquidation values. */
export const sharesStated = remembered((subject: ProjectSubject) =>
  valuesStated(subject).flatMap(({ share }) => share ?? []),
);
