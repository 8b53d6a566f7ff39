import { useDeferredValue, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';
import { ReviewNotes } from '../../components/feedback/ReviewNotes';
import { TickBox } from '../../components/fields/TickBox';
import { layouts } from '../../components/layout/layouts';
import { ActionButton } from '../../components/layout/buttons';
import { Columns } from '../../components/layout/Columns';
import { Shell, type ShellHandle } from '../../components/layout/Shell';
import { AppText } from '../../components/layout/AppText';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { RouteProps } from '../../context/routes';
import { useOpenValuation } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { isCurveMethod, type MethodId } from '../../core/choices';
import type { Valuation } from '../../core/valuation';
import { methodName } from '../../locales/names';
import { CostLinesPanel } from './CostLinesPanel';
import { DepreciationPanel } from './DepreciationPanel';
import { FormulaPanel } from './FormulaPanel';
import { IndexationPanel } from './IndexationPanel';
import { LiveResult } from './LiveResult';
import { FitPanels } from './regression/FitPanels';
import { RegressionInputs } from './regression/RegressionInputs';
import { SharedInputsPanel } from './SharedInputsPanel';
import { StepsPanel } from './StepsPanel';
import { useOwnTick } from './useOwnTick';

function MethodInputs({ method, valuation }: { method: MethodId; valuation: Valuation }) {
  if (method === 'regression') return <RegressionInputs valuation={valuation} />;
  return (
    <>
      {method === 'directCost' && <CostLinesPanel valuation={valuation} />}
      {method === 'indexation' && (
        <IndexationPanel params={valuation.params.indexation} currency={valuation.currency} />
      )}
      {!isCurveMethod(method) && <DepreciationPanel method={method} params={valuation.params} />}
      <SharedInputsPanel method={method} valuation={valuation} />
      {isCurveMethod(method) && <FormulaPanel method={method} valuation={valuation} />}
    </>
  );
}

function Working(notes: ComponentProps<typeof ReviewNotes> & { method: MethodId }) {
  const { method, valuation } = notes;
  const { results, regression } = appraise(valuation);
  return (
    <>
      <ReviewNotes {...notes} />
      {method === 'regression' && regression && <FitPanels model={regression} valuation={valuation} />}
      <StepsPanel steps={results[method].steps} />
    </>
  );
}

/** One method's inputs and worked steps, with its live result or what it lacks in the bar. */
export function MethodScreen({ navigation, route }: RouteProps<'Method'>) {
  const { id, method } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const valuation = useOpenValuation();
  const { isTicked, setTicked, tickIfMeant } = useOwnTick(method, valuation);
  const shell = useRef<ShellHandle>(null);
  const inputs = useRef<View>(null);
  const showInputs = () => shell.current?.reveal(inputs.current);
  // The field and the result are drawn first, and the working just after.
  const settled = useDeferredValue(valuation);
  const name = methodName(method, valuation.params, locale);

  function showResults() {
    tickIfMeant();
    navigation.navigate('Results', { id }, { pop: true });
  }

  return (
    <Shell
      ref={shell}
      title={name}
      subtitle={valuation.title}
      actions={
        <TickBox
          aria-label={t('methods.use', { method: name })}
          isTicked={isTicked}
          onChange={setTicked}
          style={{ paddingHorizontal: SPACE.sm }}
        >
          <AppText kind="strong">{t('methods.useThis')}</AppText>
        </TickBox>
      }
      bar={
        <>
          <LiveResult method={method} valuation={valuation} onShowInputs={showInputs} />
          <View style={layouts.wrap}>
            <ActionButton
              icon="format-list-checks"
              label={t('methods.title')}
              onPress={() => navigation.popTo('Methods', { id })}
            />
            <ActionButton filled icon="arrow-right" label={t('results.title')} onPress={showResults} />
          </View>
        </>
      }
    >
      <Columns
        first={
          <View ref={inputs} collapsable={false} style={layouts.stack}>
            <MethodInputs method={method} valuation={valuation} />
          </View>
        }
        second={
          <Working
            method={method}
            valuation={settled}
            onShowAverage={showResults}
            onShowMethod={showInputs}
          />
        }
      />
    </Shell>
  );
}
