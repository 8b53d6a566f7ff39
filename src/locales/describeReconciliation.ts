import type { Project } from '../core/projects/project';
import { coverageOf } from '../core/projects/reconciliation';
import type { Locale } from './locale';
import { counted } from './names';

const LEAST_SHOWN = 0.001;

/** A share that is neither none nor all is never rounded to look so. */
const shareText = (share: number, { print }: Locale) =>
  print.percent(share % 1 === 0 ? share : Math.min(Math.max(share, LEAST_SHOWN), 1 - LEAST_SHOWN), 1);

/** The share of the total that was inspected, and when. Empty while there is no total. */
export function coverageText(project: Project, locale: Locale): string {
  const { t, print, longDate } = locale;
  const { seen, all, value, share, days, undated } = coverageOf(project);
  if (share === null) return '';
  if (seen === 0) return t('reconciliation.inspected.none');
  const sentences: string[] = [
    t('reconciliation.inspected.share', {
      percent: shareText(share, locale),
      value: `${project.currency}\u00a0${print.money(value)}`,
      seen: print.money(seen),
      lines: t('reconciliation.lines', counted(all, locale)),
    }),
  ];
  if (days.length === 0) sentences.push(t('reconciliation.inspected.noDate'));
  else {
    const [date, last] = [longDate(days[0]!), longDate(days.at(-1)!)];
    sentences.push(t(`reconciliation.inspected.${date === last ? 'on' : 'between'}`, { date, last }));
    if (undated > 0) sentences.push(t('reconciliation.inspected.undated', counted(undated, locale)));
  }
  return sentences.join(' ');
}
