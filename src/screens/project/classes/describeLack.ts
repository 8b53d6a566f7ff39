import { commonestLack } from '../../../core/projects/classMembers';
import type { Project } from '../../../core/projects/project';
import type { Totals } from '../../../core/projects/totals';
import { describeReason } from '../../../locales/describeReason';
import type { Locale } from '../../../locales/locale';

/** "Needs a useful life", or "The index starts in 2008 (1 of 3)". Empty where every asset has a value. */
export function describeLack(
  project: Project,
  classId: string | null,
  { unvalued }: Totals,
  locale: Locale,
): string {
  const lack = unvalued > 0 && commonestLack(project, classId);
  if (!lack) return '';
  const { t, print } = locale;
  const cause = describeReason(lack.cause, locale);
  return lack.count < unvalued
    ? t('assetClass.someLack', { cause, some: print.money(lack.count), total: print.money(unvalued) })
    : cause;
}
