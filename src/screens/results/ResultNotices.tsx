import { Notice } from '../../components/feedback/Notice';
import { useUndoableEdit } from '../../components/feedback/toasts';
import { useGoToCause, useGoToField } from '../../components/fields/useGoToField';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { appraise, movedSinceAdoption } from '../../core/appraise';
import { headlineReason } from '../../core/conclusion';
import { withAdopted, withField } from '../../core/edits';
import { fieldsToCorrect } from '../../core/lifecycle';
import { VALUATION_FIELDS, type Valuation } from '../../core/valuation';
import { labelOf } from '../../locales/describeField';
import { headlineOf } from '../../locales/describeOutcome';
import { methodName } from '../../locales/names';
import { DASH, shown } from '../../locales/printNumber';
import { presentMoment } from '../../services/device';

/** What has moved under an adopted value, what was kept, what keeps this a draft, and what the report leaves out. */
export function ResultNotices({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const edit = useEdit();
  const editUndoably = useUndoableEdit();
  const goToField = useGoToField();
  const goToCause = useGoToCause();
  const { adopted, status, params, projectId } = valuation;
  const { calculated, selected, results, finalValue } = appraise(valuation);
  const toCorrect = status === 'draft' && !projectId ? fieldsToCorrect(valuation, presentMoment().today) : [];
  const refused = toCorrect.find((field) => field !== headlineReason(valuation)?.field);
  const { kept } = headlineOf(valuation, appraise(valuation), locale);
  const leftOut = finalValue === null ? [] : selected.filter((method) => results[method].reason);
  const amount = (value: number | null = null) => shown(value, print.money) || DASH;
  return (
    <>
      {adopted && movedSinceAdoption(valuation) && (
        <Notice
          text={t('adopted.moved', {
            before: amount(adopted.calculatedValue),
            now: amount(calculated?.value),
          })}
          action={{
            label: t('adopted.keep'),
            onPress: () => edit((open) => withAdopted(open, { value: adopted.value })),
          }}
        />
      )}
      {kept.length > 0 && (
        <Notice
          text={kept.join(' ')}
          action={{
            label: t('question.reopen'),
            onPress: () =>
              editUndoably(t('question.reopened'), (open) =>
                withField(open, VALUATION_FIELDS.keptValue, null),
              ),
          }}
        />
      )}
      {refused && (
        <Notice
          text={t('results.staysDraft')}
          action={{
            label: t('results.check', { name: labelOf(refused, locale) }),
            onPress: () => goToField(refused),
          }}
        />
      )}
      {leftOut.map((method) => {
        const name = methodName(method, params, locale);
        return (
          <Notice
            key={method}
            text={t('results.notReported', { name })}
            action={{
              label: t('results.check', { name }),
              onPress: () => goToCause(results[method].reason, method),
            }}
          />
        );
      })}
    </>
  );
}
