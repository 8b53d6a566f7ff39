import { useDeferredValue, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CurveChart } from '../../components/charts/CurveChart';
import { PriceChart } from '../../components/charts/PriceChart';
import { ReviewNotes } from '../../components/feedback/ReviewNotes';
import { RatesPanel } from '../../components/fields/RatesPanel';
import { TickBox } from '../../components/fields/TickBox';
import { ActionButton, AppText, Columns, layouts, Shell, type ShellHandle } from '../../components/layout';
import { SPACE } from '../../constants/tokens';
import type { RouteProps } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useOpenValuation } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { METHODS, type MethodId } from '../../core/methods';
import type { Method } from '../../core/methods/method';
import type { Valuation } from '../../core/valuation';
import { methodName } from '../../locales/names';
import { MemberRemarks } from '../asset/member/MemberRemarks';
import { ComparisonInputs } from './comparison/ComparisonInputs';
import { CostLinesPanel } from './CostLinesPanel';
import { DepreciationPanel } from './DepreciationPanel';
import { FormulaPanel } from './FormulaPanel';
import { IndexationPanel } from './IndexationPanel';
import { LiveResult } from './LiveResult';
import { ObsolescencePanel } from './ObsolescencePanel';
import { FitPanels } from './regression/FitPanels';
import { RegressionInputs } from './regression/RegressionInputs';
import { SharedInputsPanel } from './SharedInputsPanel';
import { StepsPanel } from './StepsPanel';
import { useOwnTick } from './useOwnTick';

type Panels = (props: { valuation: Valuation }) => ReactNode;

/** What a method shows beyond the panels that follow from its declaration: above its inputs, and above its steps. */
const OWN_PANELS: Partial<Record<MethodId, { Inputs: Panels; Findings?: Panels }>> = {
  regression: { Inputs: RegressionInputs, Findings: FitPanels },
  directCost: { Inputs: CostLinesPanel },
  indexation: { Inputs: IndexationPanel },
  comparison: { Inputs: ComparisonInputs },
};

function MethodInputs({ method }: { method: MethodId }) {
  const valuation = useOpenValuation();
  const { group, fields, depreciationIn }: Method = METHODS[method];
  const Inputs = OWN_PANELS[method]?.Inputs;
  const shared = depreciationIn && <SharedInputsPanel method={method} valuation={valuation} />;
  return (
    <>
      {Inputs ? <Inputs valuation={valuation} /> : shared}
      {/* The rates follow the panel that holds the method's amounts. */}
      <RatesPanel valuation={valuation} />
      {fields.depreciation && <DepreciationPanel field={fields.depreciation} valuation={valuation} />}
      {Inputs && shared}
      {group === 'depreciation' && Object.keys(fields).length > 0 && (
        <FormulaPanel method={method} valuation={valuation} />
      )}
      {group !== 'market' && <ObsolescencePanel valuation={valuation} />}
    </>
  );
}

type Remedies = Pick<ComponentProps<typeof ReviewNotes>, 'onShowAverage' | 'onShowMethod'>;

function Working({ method, valuation, ...remedies }: Remedies & { method: MethodId; valuation: Valuation }) {
  const Findings = OWN_PANELS[method]?.Findings;
  const isMarket = METHODS[method].group === 'market';
  return (
    <>
      <ReviewNotes {...remedies} method={method} valuation={valuation} />
      {Findings && <Findings valuation={valuation} />}
      {isMarket && <PriceChart valuation={valuation} method={method} />}
      <StepsPanel method={method} steps={appraise(valuation).results[method].steps} />
      {!isMarket && <CurveChart valuation={valuation} methods={[method]} />}
    </>
  );
}

/** The working follows an edit once the field and the result have been drawn. */
function FollowingWorking({ method, onShowAverage, onShowMethod }: Remedies & { method: MethodId }) {
  const valuation = useDeferredValue(useOpenValuation());
  return <Working {...{ method, valuation, onShowAverage, onShowMethod }} />;
}

/**
 * One method's inputs and worked steps, with its live result or what it lacks in the bar. Each of those reads the
 * valuation itself, so that a keystroke does not redraw the shell.
 */
export function MethodScreen({ navigation, route }: RouteProps<'Method'>) {
  const { id, method } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const valuation = useOpenValuation();
  const { isTicked, setTicked, tickIfMeant } = useOwnTick(method, valuation);
  const shell = useRef<ShellHandle>(null);
  const inputs = useRef<View>(null);
  const showInputs = () => shell.current?.reveal(inputs.current);
  const name = methodName(method, valuation.params, locale);

  const showResults = useLatestCallback(() => {
    tickIfMeant();
    navigation.navigate('Results', { id }, { pop: true });
  });

  return (
    <Shell
      ref={shell}
      title={locale.word(`${method}.title`) || name}
      subtitle={valuation.title}
      actions={
        <TickBox
          aria-label={t('methods.use', { method: name })}
          isTicked={isTicked}
          onChange={setTicked}
          style={{ paddingRight: SPACE.sm, gap: SPACE.xs }}
        >
          <AppText kind="strong">{t('methods.useThis')}</AppText>
        </TickBox>
      }
      bar={
        <>
          <LiveResult method={method} onShowInputs={showInputs} />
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
      <MemberRemarks />
      <Columns
        first={
          <View ref={inputs} collapsable={false} style={layouts.stack}>
            <MethodInputs key={method} method={method} />
          </View>
        }
        second={<FollowingWorking method={method} onShowAverage={showResults} onShowMethod={showInputs} />}
      />
    </Shell>
  );
}
