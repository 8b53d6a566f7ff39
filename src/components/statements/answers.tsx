import { useLocale, useSettings } from '../../context/settings';
import { inspectionOf } from '../../core/statements';
import { REPORT_FIELDS, type Report } from '../../core/valuation';
import { inspectionText, reportDateText, validityText } from '../../locales/describeStatements';
import { FieldEntry } from '../fields/FieldEntry';
import type { Form } from '../fields/useFields';
import { LinkButton } from '../layout';
import { StatementRow } from './StatementRow';
import { useWording } from './useWording';

const { inspection, inspectionDate, inspectedBy, reportDate, validity } = REPORT_FIELDS;

export interface ReportEditing {
  report: Report;
  /** Over the record's `ENGAGEMENT_FIELDS`. */
  form: Form;
  /** The days on which a project's assets were seen. */
  seenOn?: string[];
  onChange(changes: Partial<Report>): void;
}

export function InspectionRow({ report, form, seenOn, onChange }: ReportEditing) {
  const { locale, hints } = useWording(report);
  const { t } = locale;
  const ownName = useSettings().settings.appraiserName.trim();
  const text = inspectionText(report, locale, seenOn);
  return (
    <StatementRow
      title={t('field.inspection')}
      text={text || t(`${hints}.inspectionUnsaid`)}
      isUnsaid={!text}
    >
      <FieldEntry
        {...form.wire(inspection)}
        value={inspectionOf(report, seenOn)?.wasMade ? 'inspected' : report.inspection}
      />
      {report.inspection !== 'notInspected' && (
        <>
          {/* The date is among the report's details too, and is sought there. */}
          <FieldEntry {...form.wire(inspectionDate)} ref={() => undefined} />
          <FieldEntry {...form.wire(inspectedBy)} autoCapitalize="words" />
          {ownName !== '' && report.inspectedBy.trim() === '' && (
            <LinkButton
              icon="account-check-outline"
              label={t(`${hints}.inspectedMyself`)}
              onPress={() => onChange({ inspection: 'inspected', inspectedBy: ownName })}
            />
          )}
        </>
      )}
    </StatementRow>
  );
}

export function ReportDateRow({ report, form }: ReportEditing) {
  const locale = useLocale();
  const { t } = locale;
  const date = reportDateText(report, locale) || t('statements.dateOnCompletion');
  const period = validityText(report, locale) || t('whenBlank.validity');
  return (
    <StatementRow title={t('statements.dateAndValidity')} text={`${date}\n${t('field.validity')}: ${period}`}>
      <FieldEntry {...form.wire(reportDate)} hint={t('statements.dateHint')} />
      <FieldEntry {...form.wire(validity)} />
    </StatementRow>
  );
}
