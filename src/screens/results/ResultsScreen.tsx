import { useRef } from 'react';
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
import type { RouteProps } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useOpenValuation } from '../../context/workspace';
import type { MethodId } from '../../core/methods';
import { AdoptionPanel } from './AdoptionPanel';
import { AwaitedAnswers } from './AwaitedAnswers';
import { FinalValuePanel } from './FinalValuePanel';
import { LedgerPanel } from './LedgerPanel';
import { LiquidationPanel } from './LiquidationPanel';
import { ResultNotices } from './ResultNotices';
import { SignerPanel } from './SignerPanel';
import { StatementsPanel } from './statements/StatementsPanel';
import { useConclusion } from './useConclusion';
import { WeightsPanel } from './WeightsPanel';

export function ResultsScreen({ navigation }: RouteProps<'Results'>) {
  const { t } = useLocale();
  const { isWide } = useScreenWidth();
  const valuation = useOpenValuation();
  const shell = useRef<ShellHandle>(null);
  const ledger = useRef<View>(null);
  const awaited = useRef<View>(null);
  const { save, showReport, shareWorkbook, dialog } = useConclusion(() =>
    shell.current?.reveal(awaited.current),
  );
  const showMethod = (method: MethodId) => navigation.navigate('Method', { id: valuation.id, method });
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
      <Columns
        first={
          <>
            <FinalValuePanel valuation={valuation} />
            <AwaitedAnswers ref={awaited} valuation={valuation} />
            <ResultNotices valuation={valuation} />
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
              onShowMethod={showMethod}
            />
            <AdoptionPanel valuation={valuation} />
            <LiquidationPanel valuation={valuation} />
            <StatementsPanel valuation={valuation} />
            <SignerPanel valuation={valuation} />
          </>
        }
      />
      {dialog}
    </Shell>
  );
}
