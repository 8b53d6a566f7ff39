import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ValuesChart } from '../../components/charts/ValuesChart';
import { ReviewNotes } from '../../components/feedback/ReviewNotes';
import {
  ActionButton,
  Columns,
  HomeButton,
  layouts,
  Shell,
  useScreenWidth,
  type ShellHandle,
} from '../../components/layout';
import { SignerPanel } from '../../components/statements/signing';
import { useStack } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useAssetLine, useOpenValuation, useValuationEditor } from '../../context/workspace';
import type { AssetLine } from '../../core/projects/assetLine';
import { isValuedByClass } from '../../core/projects/lineWorking';
import type { Valuation } from '../../core/valuation';
import { LineWorkingPanel } from '../asset/member/LineWorkingPanel';
import { ListButton } from '../asset/member/ListButton';
import { MemberActions } from '../asset/member/MemberActions';
import { TermsPanel } from '../asset/member/TermsPanel';
import { AdoptionPanel } from './AdoptionPanel';
import { AwaitedAnswers } from './AwaitedAnswers';
import { FinalValuePanel } from './FinalValuePanel';
import { LedgerPanel } from './LedgerPanel';
import { LineValuePanel } from './LineValuePanel';
import { LiquidationPanel } from './LiquidationPanel';
import { ResultNotices } from './ResultNotices';
import { StatementsPanel } from './statements/StatementsPanel';
import { useConclusion } from './useConclusion';
import { WeightsPanel } from './WeightsPanel';

/** The panels in which a value is concluded, around those that only one kind of valuation has. */
function useResultPanels(valuation: Valuation) {
  const stack = useStack();
  const shell = useRef<ShellHandle>(null);
  const ledger = useRef<View>(null);
  const awaited = useRef<View>(null);
  return {
    shell,
    showAwaited: () => shell.current?.reveal(awaited.current),
    panels: (own: { headline: ReactNode; working?: ReactNode; last: ReactNode }) => (
      <Columns
        first={
          <>
            {own.headline}
            <AwaitedAnswers ref={awaited} valuation={valuation} />
            <ResultNotices valuation={valuation} />
            {own.working}
            <LedgerPanel ref={ledger} valuation={valuation} />
            <WeightsPanel valuation={valuation} />
            <ValuesChart valuation={valuation} />
          </>
        }
        second={
          <>
            <ReviewNotes
              valuation={valuation}
              onShowAverage={() => shell.current?.reveal(ledger.current)}
              onShowMethod={(method) => stack.navigate('Method', { id: valuation.id, method })}
            />
            <AdoptionPanel valuation={valuation} />
            <LiquidationPanel valuation={valuation} />
            {own.last}
          </>
        }
      />
    ),
  };
}

function SingleResults({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const { sign } = useValuationEditor();
  const { isWide } = useScreenWidth();
  const { shell, showAwaited, panels } = useResultPanels(valuation);
  const { save, showReport, shareWorkbook, dialog } = useConclusion(showAwaited);
  const saveButton = (
    <ActionButton filled colour="green" icon="check-circle" label={t('action.save')} onPress={save} />
  );

  return (
    <Shell
      ref={shell}
      title={t('results.title')}
      subtitle={valuation.title}
      actions={<HomeButton />}
      bar={
        <>
          <View style={layouts.wrap}>
            <ActionButton icon="file-pdf-box" label={t('results.pdf')} onPress={showReport} />
            <ActionButton icon="file-excel-outline" label={t('results.excel')} onPress={shareWorkbook} />
            {isWide && saveButton}
          </View>
          {!isWide && <View style={layouts.wrap}>{saveButton}</View>}
        </>
      }
    >
      {panels({
        headline: <FinalValuePanel valuation={valuation} />,
        last: (
          <>
            <StatementsPanel valuation={valuation} />
            <SignerPanel report={valuation} onSign={sign} />
          </>
        ),
      })}
      {dialog}
    </Shell>
  );
}

/** It is the project that is completed, signed and reported on. */
function AssetResults({ valuation, line }: { valuation: Valuation; line: AssetLine }) {
  const { t } = useLocale();
  const { projectId, title } = valuation;
  const { shell, panels } = useResultPanels(valuation);
  return (
    <Shell
      ref={shell}
      title={t('results.title')}
      subtitle={title}
      actions={<ListButton projectId={projectId!} />}
      bar={<MemberActions valuation={valuation} />}
    >
      {panels({
        headline: <LineValuePanel line={line} />,
        working: isValuedByClass(line) && <LineWorkingPanel line={line} startsOpen />,
        last: <TermsPanel valuation={valuation} />,
      })}
    </Shell>
  );
}

export function ResultsScreen() {
  const valuation = useOpenValuation();
  const line = useAssetLine();
  return line ? <AssetResults valuation={valuation} line={line} /> : <SingleResults valuation={valuation} />;
}
