import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUndoableEdit } from '../../components/feedback/toasts';
import { useGoToField } from '../../components/fields/useGoToField';
import { ActionButton, AppText, layouts } from '../../components/layout';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { appraise } from '../../core/appraise';
import { ANSWERS, awaitedOf, withAnswer, type Answer } from '../../core/conclusion';
import { withField } from '../../core/edits';
import type { Field } from '../../core/fields/field';
import { valueIn } from '../../core/fields/valueIn';
import type { Question } from '../../core/questions';
import { WEIGHT_FIELDS, type Valuation } from '../../core/valuation';
import { fieldText, labelOf } from '../../locales/describeField';

function QuestionCard({ title, text, children }: { title: string; text: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} style={styles.prompt}>
      <View style={layouts.tight}>
        <AppText kind="cardTitle" isFigure role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText isFigure>{text}</AppText>
      </View>
      <View style={layouts.wrap}>{children}</View>
    </View>
  );
}

function OpenQuestion({ question, valuation }: { question: Question; valuation: Valuation }) {
  const { t, print } = useLocale();
  const editUndoably = useUndoableEdit();
  const goToField = useGoToField();
  const { id, value, methods } = question;

  function give(answer: Answer) {
    editUndoably(t(`question.answered.${answer}`), (open) => withAnswer(open, question, answer));
    if (answer === 'weigh') goToField(WEIGHT_FIELDS[methods[0]!]);
  }

  return (
    <QuestionCard
      title={t(`question.${id}.title`, { value: print.cents(value) })}
      text={t('question.recommended', { value: print.cents(appraise(valuation).recommendation!.average) })}
    >
      {ANSWERS.map((answer) => (
        <ActionButton
          key={answer}
          filled={answer === 'use'}
          label={t(answer === 'use' ? `question.${id}.use` : `question.${answer}`)}
          onPress={() => give(answer)}
        />
      ))}
    </QuestionCard>
  );
}

function PresumedAnswer({ field, valuation }: { field: Field; valuation: Valuation }) {
  const locale = useLocale();
  const { t, word } = locale;
  const editUndoably = useUndoableEdit();
  const goToField = useGoToField();
  const answer = valueIn(valuation, field);
  return (
    <QuestionCard
      title={`${labelOf(field, locale)}: ${fieldText(field, answer, valuation, locale)}`}
      text={`${word(`presumed.meaning.${field.key}`)} ${t('presumed.why')}`}
    >
      <ActionButton
        filled
        label={t('presumed.confirm')}
        onPress={() => editUndoably(t('presumed.confirmed'), (open) => withField(open, field, answer))}
      />
      <ActionButton label={t('presumed.change')} onPress={() => goToField(field)} />
    </QuestionCard>
  );
}

/** Answers that an upgrade presumed come first, since changing one moves the figures in the questions. */
export function AwaitedAnswers({ ref, valuation }: { ref?: Ref<View>; valuation: Valuation }) {
  const { questions, confirmations } = awaitedOf(valuation);
  if (questions.length + confirmations.length === 0) return null;
  return (
    <View ref={ref} collapsable={false} style={layouts.stack}>
      {confirmations.map((field) => (
        <PresumedAnswer key={field.name} field={field} valuation={valuation} />
      ))}
      {questions.map((question) => (
        <OpenQuestion key={question.id} question={question} valuation={valuation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: PALETTE.amberTint },
});
