import { Segments } from '../../../components/fields/choices';
import { useLocale } from '../../../context/settings';
import { useEdit } from '../../../context/workspace';
import { appraise } from '../../../core/appraise';
import { withField } from '../../../core/edits';
import { REGRESSION_FIELDS } from '../../../core/methods/regression';
import type { Valuation } from '../../../core/valuation';
import { describeTypicalErrors } from '../../../locales/describeRegression';

/** The two forms side by side, each over its typical error. */
export function FormChoice({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const edit = useEdit();
  const errors = describeTypicalErrors(appraise(valuation).regression, locale);

  function nameOf(option: string) {
    const { label, text } = errors.find(({ form }) => form === option)!;
    return `${label}\n${t('fit.error', { error: text })}`;
  }

  return (
    <Segments
      label={t('field.form')}
      hint={t('fit.typicalErrorHint')}
      options={REGRESSION_FIELDS.form.options}
      value={valuation.params.regression.form}
      nameOf={nameOf}
      onChange={(form) => edit((open) => withField(open, REGRESSION_FIELDS.form, form))}
    />
  );
}
