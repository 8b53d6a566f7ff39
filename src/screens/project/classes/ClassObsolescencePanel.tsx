import { Fragment } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FoldedPanel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { CLASS_FIELDS } from '../../../core/projects/project';
import { fieldText } from '../../../locales/describeField';
import { curveOfClass } from './CurveEntries';
import { useClassFields, type ClassProps } from './useClassFields';

const { functionalPercent, functionalReason, economicPercent, economicReason } = CLASS_FIELDS;
const FIELDS = { functionalPercent, functionalReason, economicPercent, economicReason };
const KINDS = ['functional', 'economic'] as const;

export function ClassObsolescencePanel(of: ClassProps) {
  const locale = useLocale();
  const { t } = locale;
  const { form, hintFor } = useClassFields(of, FIELDS);
  const summary = KINDS.map((kind) => `${kind}Percent` as const)
    .filter((key) => of.assetClass[key] !== null)
    .map((key) =>
      t(`obsolete.${key}`, { share: fieldText(FIELDS[key], of.assetClass[key], undefined, locale) }),
    )
    .join(' · ');
  return (
    <FoldedPanel icon="history" title={t('obsolete.title')} aside={summary || t('form.optional')}>
      {curveOfClass(of.assetClass) === 'mexicano' && <Notice text={t('obsolete.inMexicano')} />}
      {KINDS.map((kind) => (
        <Fragment key={kind}>
          <FieldEntry
            {...form.wire(FIELDS[`${kind}Percent`])}
            hint={hintFor(`${kind}Percent`, t(`obsolete.${kind}Hint`))}
          />
          <FieldEntry {...form.wire(FIELDS[`${kind}Reason`])} label={t(`obsolete.${kind}Reason`)} />
        </Fragment>
      ))}
    </FoldedPanel>
  );
}
