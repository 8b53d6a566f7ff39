import { Fragment, useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { WaitingView } from '../../../components/feedback/StateView';
import { useLeaveGuard } from '../../../components/feedback/useLeaveGuard';
import { useLongJob, useLongUndoOffer } from '../../../components/feedback/useLongJob';
import { useTask } from '../../../components/feedback/useTask';
import { Columns, Shell, type ShellHandle } from '../../../components/layout';
import { ColumnsPanel } from '../../../components/tables/ColumnsPanel';
import { PreviewBar } from '../../../components/tables/PreviewBar';
import { SkippedPanels } from '../../../components/tables/SkippedPanels';
import { TableQuestions } from '../../../components/tables/TableQuestions';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { REGISTER_ROLES, type RegisterRole } from '../../../documents/tables/register/types';
import { describeError } from '../../../locales/describeError';
import { counted } from '../../../locales/names';
import { presentMoment } from '../../../services/device';
import { stageOf } from '../../../services/transfer/pacing';
import { AssetLinesPanel, type LineFilter } from './AssetLinesPanel';
import { ChangesPanel } from './ChangesPanel';
import { ClassesFoundPanel } from './ClassesFoundPanel';
import { CurrencyQuestion } from './CurrencyQuestion';
import { OtherColumnsPanel } from './OtherColumnsPanel';
import { ReadingBar } from './ReadingBar';
import { RegisterSummary } from './RegisterSummary';
import { useRegister, type ReadRegister } from './useRegister';

const RARE_ROLES = REGISTER_ROLES.slice(REGISTER_ROLES.indexOf('location'));

/** The client's register as it was read, to be put right. Nothing changes until it is imported. */
export function RegisterPreview({ register }: { register: ReadRegister }) {
  const stack = useStack();
  const locale = useLocale();
  const { t } = locale;
  const { commit } = useProjectEditor();
  const state = useRegister(register);
  // The panels that take no typing are redrawn after the frame that shows a tap or a keystroke.
  const following = useDeferredValue(state);
  const { leave, question } = useLeaveGuard(state.hasWork);
  const { withProgress, dialog } = useLongJob();
  const { run } = useTask();
  const say = useLongUndoOffer();
  const [filter, setFilter] = useState<LineFilter>('all');
  const shell = useRef<ShellHandle>(null);
  const linesPanel = useRef<View>(null);
  const skippedPanel = useRef<View>(null);

  const { reading, plan } = state;
  const nameOf = (role: RegisterRole) => t(`register.role.${role}`);
  const affected = counted(plan.addedCount + plan.changedCount, locale);
  const deed = plan.addedCount === 0 && plan.changedCount > 0 ? 'update' : 'import';
  const ownQuestions = [
    plan.addsRest === null,
    reading.unclearCurrency && !reading.unclearCurrency.options.includes(state.choices.currency!),
  ].filter(Boolean).length;
  const isSettled = ownQuestions === 0 && reading.questions.every(({ answer }) => answer !== null);

  async function write() {
    if (!stack.isFocused()) return;
    const written = await withProgress(
      t('register.writing'),
      t('register.notWritten'),
      async (checkpoint) => {
        const result = await plan.resultPaced(presentMoment(), stageOf(checkpoint, 0, 0.2));
        return { undo: await commit(() => result, stageOf(checkpoint, 0.2, 1)) };
      },
    );
    if (!written) return;
    leave();
    say(t(`register.done.${deed}`, affected), written.undo);
  }

  function show(list: LineFilter | 'skipped') {
    if (list !== 'skipped') setFilter(list);
    shell.current?.reveal((list === 'skipped' && skippedPanel.current) || linesPanel.current);
  }

  return (
    <Shell
      ref={shell}
      title={t('register.title')}
      subtitle={[state.project.title, reading.sheets[reading.sheet]!.name].filter(Boolean).join(' · ')}
      bar={
        register.progress !== null ? (
          <ReadingBar progress={register.progress} onCancel={state.cancelReading} />
        ) : (
          <PreviewBar
            state={state}
            nameOf={nameOf}
            otherQuestions={ownQuestions}
            settledStatus={plan.matchedCount > 0 && affected.count === 0 ? t('register.nothingNew') : ''}
            action={{
              label: t(`register.action.${plan.changedCount === 0 ? 'add' : deed}`, affected),
              disabled: register.isPending || !isSettled || affected.count === 0 || plan.refusal !== null,
              onPress: () => run(write),
            }}
          />
        )
      }
    >
      {state.isChangingTable ? (
        <WaitingView label={t('register.sorting')} />
      ) : (
        <View aria-busy={register.isPending}>
          <Columns
            first={
              <>
                <TableQuestions state={state} />
                <CurrencyQuestion state={state} />
                {plan.refusal && <Notice tone="red" text={describeError(plan.refusal, locale)} />}
                {plan.matchedCount + plan.absentCount > 0 && <ChangesPanel state={state} />}
                <RegisterSummary state={following} onShow={show} />
                {plan.classes.length > 0 && <ClassesFoundPanel state={following} />}
                <ColumnsPanel
                  state={following}
                  roles={REGISTER_ROLES}
                  rareRoles={RARE_ROLES}
                  nameOf={nameOf}
                  showUnused={(columns) => <OtherColumnsPanel state={following} columns={columns} />}
                />
              </>
            }
            second={
              // Another table starts at its first page.
              <Fragment key={`${reading.sheet} ${reading.block}`}>
                <AssetLinesPanel ref={linesPanel} state={state} filter={filter} onFilter={setFilter} />
                <SkippedPanels ref={skippedPanel} state={state} title={t('register.notAssets')} />
              </Fragment>
            }
          />
        </View>
      )}
      {question}
      {dialog}
    </Shell>
  );
}
