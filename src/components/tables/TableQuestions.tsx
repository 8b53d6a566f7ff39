import { useLocale } from '../../context/settings';
import { counted } from '../../locales/names';
import { Notice } from '../feedback/Notice';
import { Segments } from '../fields/choices';
import { TickBox } from '../fields/TickBox';
import { AppText, Panel } from '../layout';
import { startOfLine } from './names';
import type { TableState } from './useTableChoices';

const HIDDEN_PARTS = ['sheets', 'columns', 'lines'] as const;

/** What only the user can settle: whether to take in what the file hides, and what its cells do not tell. */
export function TableQuestions({ state }: { state: TableState }) {
  const locale = useLocale();
  const { t } = locale;
  const { hidden, questions } = state.reading;
  const { takesHidden = false, answers } = state.choices;
  const parts = HIDDEN_PARTS.filter((part) => hidden[part] > 0)
    .map((part) => t(`table.hidden.${part}`, counted(hidden[part], locale)))
    .join(', ');

  return (
    <>
      {questions.map(({ id, kind, column, example, options, answer }) => (
        <Panel
          key={id}
          icon="help-circle-outline"
          title={t(`tableQuestion.${kind}`, { column: startOfLine(column), example: startOfLine(example) })}
        >
          <Segments
            label={t('table.answer')}
            options={options}
            value={answers?.[id] ?? answer}
            nameOf={(option) => t(`tableAnswer.${option}`)}
            onChange={(option) => state.answer(id, option)}
          />
        </Panel>
      ))}
      {state.reading.isTurned && <Notice text={t('table.turned')} />}
      {parts !== '' && (
        <Notice text={t(takesHidden ? 'table.hidden.takenIn' : 'table.hidden.leftOut', { parts })}>
          <TickBox isTicked={takesHidden} onChange={state.takeHidden}>
            <AppText kind="strong">{t('table.hidden.take')}</AppText>
          </TickBox>
        </Notice>
      )}
    </>
  );
}
