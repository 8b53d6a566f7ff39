import type { ReactNode } from 'react';
import { useLocale } from '../../context/settings';
import { SHARED_FIELDS } from '../../core/fields/shared';
import { CURVES, type CurveId } from '../../core/methods/curves';
import { fieldText } from '../../locales/describeField';
import { Notice } from '../feedback/Notice';
import { FoldedPanel } from '../layout';
import { FieldEntry } from './FieldEntry';
import type { Form } from './useFields';

const { functionalPercent, functionalReason, economicPercent, economicReason } = SHARED_FIELDS;
export const OBSOLESCENCE_FIELDS = { functionalPercent, functionalReason, economicPercent, economicReason };

const usualHint = (_: string, usual: string) => usual;

interface ObsolescenceCardProps {
  form: Form;
  /** A curve in use that may take obsolescence in already. */
  curve: CurveId | null;
  hintFor?(key: 'functionalPercent' | 'economicPercent', usual: string): string;
  children?: ReactNode;
}

/** The loss of value that age and wear do not explain, of a valuation or of a class. */
export function ObsolescenceCard({ form, curve, hintFor = usualHint, children }: ObsolescenceCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const entered = [functionalPercent, economicPercent].flatMap((field) => {
    const share = fieldText(field, form.wire(field).value, undefined, locale);
    return share ? t(`obsolete.${field.key}`, { share }) : [];
  });
  return (
    <FoldedPanel icon="history" title={t('obsolete.title')} aside={entered.join(' · ') || t('form.optional')}>
      {children}
      {curve && CURVES[curve].weighsObsolescence && <Notice text={t('obsolete.inMexicano')} />}
      <FieldEntry
        {...form.wire(functionalPercent)}
        hint={hintFor('functionalPercent', t('obsolete.functionalHint'))}
      />
      <FieldEntry {...form.wire(functionalReason)} label={t('obsolete.functionalReason')} />
      <FieldEntry
        {...form.wire(economicPercent)}
        hint={hintFor('economicPercent', t('obsolete.economicHint'))}
      />
      <FieldEntry {...form.wire(economicReason)} label={t('obsolete.economicReason')} />
    </FoldedPanel>
  );
}
