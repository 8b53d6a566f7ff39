import { useDeferredValue, useRef, type Ref } from 'react';
import { View } from 'react-native';
import { CurveChart } from '../../components/charts/CurveChart';
import { ValuesChart } from '../../components/charts/ValuesChart';
import { ReviewNotes } from '../../components/feedback/ReviewNotes';
import { Columns } from '../../components/layout';
import { useReveal } from '../../components/layout/usePageScroll';
import { SignerPanel } from '../../components/statements/signing';
import { useRouteId, useStack } from '../../context/routes';
import { useAssetLine, useOpenValuation, useValuationEditor } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { isValuedByClass } from '../../core/projects/lineWorking';
import { LineWorkingPanel } from '../asset/member/LineWorkingPanel';
import { TermsPanel } from '../asset/member/TermsPanel';
import { AdoptionPanel } from './AdoptionPanel';
import { AwaitedAnswers } from './AwaitedAnswers';
import { FinalValuePanel } from './FinalValuePanel';
import { LedgerPanel } from './LedgerPanel';
import { LineValuePanel } from './LineValuePanel';
import { LiquidationPanel } from './LiquidationPanel';
import { ResultNotices } from './ResultNotices';
import { StatementsPanel } from './StatementsPanel';
import { WeightsPanel } from './WeightsPanel';

/** The cards in which a value is concluded, for a single valuation or a project's asset. */
export function ResultCards({ awaitedRef }: { awaitedRef?: Ref<View> }) {
  const valuation = useOpenValuation();
  // What only shows the valuation follows once the field and the headline have been drawn.
  const settled = useDeferredValue(valuation);
  const line = useAssetLine();
  const { sign } = useValuationEditor();
  const id = useRouteId();
  const stack = useStack();
  const reveal = useReveal();
  const ledger = useRef<View>(null);
  return (
    <Columns
      first={
        <>
          {line ? <LineValuePanel line={line} /> : <FinalValuePanel valuation={valuation} />}
          <AwaitedAnswers ref={awaitedRef} valuation={valuation} />
          <ResultNotices valuation={valuation} />
          {line && isValuedByClass(line) && <LineWorkingPanel line={line} startsOpen />}
          <LedgerPanel ref={ledger} valuation={valuation} />
          <WeightsPanel valuation={valuation} />
          <ValuesChart valuation={settled} />
          <CurveChart valuation={settled} methods={appraise(settled).pool.map(({ method }) => method)} />
        </>
      }
      second={
        <>
          <ReviewNotes
            valuation={settled}
            onShowAverage={() => reveal(ledger.current)}
            onShowMethod={(method) => stack.navigate('Method', { id, method })}
          />
          <AdoptionPanel valuation={valuation} />
          <LiquidationPanel valuation={valuation} />
          {line ? (
            <TermsPanel valuation={valuation} />
          ) : (
            <>
              <StatementsPanel valuation={valuation} />
              <SignerPanel report={settled} onSign={sign} />
            </>
          )}
        </>
      }
    />
  );
}
