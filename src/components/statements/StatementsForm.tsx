import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { makesStatements, textsStated, type Findings } from '../../core/statements';
import { ENGAGEMENT_FIELDS } from '../../core/valuation';
import { FieldEntry } from '../fields/FieldEntry';
import { AppText, FoldedPanel, LinkButton, Panel } from '../layout';
import { InspectionRow, ReportDateRow, type ReportEditing } from './answers';
import { TextEditor, TextRows, type TextEditing } from './texts';
import { useWording } from './useWording';

const { inspection, inspectedBy, reportDate, validity, ...DETAILS } = ENGAGEMENT_FIELDS;

interface StatementsFormProps extends ReportEditing, Pick<TextEditing, 'onRestore'> {
  findings: Findings;
  /** Makes a draft of a report that was completed without statements. */
  onReopen(): void;
}

/** A report's details, and all that it states in its signer's name, for any record that has `REPORT_FIELDS`. */
export function StatementsForm({ findings, onRestore, onReopen, ...editing }: StatementsFormProps) {
  const { t } = useLocale();
  const { report, form, onChange } = editing;
  const { hints } = useWording(report);
  const { scope, definitions, notUsed, certification } = textsStated(report, findings);
  const texts = { texts: report, onChange, onRestore };
  const dateHint = report.inspection === 'notInspected' ? t(`${hints}.dateNotPrinted`) : undefined;
  return (
    <>
      <FoldedPanel icon="file-sign" title={t('results.reportDetails')} aside={t('form.optional')}>
        {Object.values(DETAILS).map((field) => (
          <FieldEntry
            key={field.name}
            {...form.wire(field)}
            hint={field === DETAILS.inspectionDate ? dateHint : undefined}
          />
        ))}
      </FoldedPanel>
      <Panel icon="text-box-check-outline" title={t('statements.title')}>
        <AppText colour="secondary">
          {t(makesStatements(report) ? 'statements.hint' : 'statements.predates')}
        </AppText>
        {makesStatements(report) ? (
          <View>
            <TextRows {...texts} names={certification} />
            <InspectionRow {...editing} />
            <ReportDateRow {...editing} />
            <TextRows {...texts} names={scope} />
            <TextRows {...texts} names={definitions} heading={t('statements.definitions')} />
            <TextRows {...texts} names={notUsed} heading={t('statements.notUsed')} />
          </View>
        ) : (
          <LinkButton icon="plus" label={t('statements.add')} onPress={onReopen} />
        )}
        <TextEditor {...texts} name="disclaimer" />
      </Panel>
    </>
  );
}
