import type { ProjectSubject } from '../../projectFacts';

/** A line or a sum of lines: with cents if it has any or the project does not round. */
export const valueText = (value: number, { project, locale: { print } }: ProjectSubject): string =>
  project.roundingMode === 'none' ? print.cents(value) : print.money(value);

export const valueWithCurrency = (value: number, subject: ProjectSubject): string =>
  `${subject.project.currency} ${valueText(value, subject)}`;
