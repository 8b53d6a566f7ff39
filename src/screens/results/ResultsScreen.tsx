import { useRef } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { ReviewNotes } from '../../components/feedback/ReviewNotes';
import { arrange } from '../../components/layout/arrange';
import { Pill } from '../../components/layout/buttons';
import { Columns } from '../../components/layout/Columns';
import { Shell, type ShellHandle } from '../../components/layout/Shell';
import { HomeButton } from '../../components/layout/TopBar';
import { useRoom } from '../../components/layout/useRoom';
import { useLocale } from '../../context/preferences';
import type { RouteProps } from '../../context/routes';
import { useEdit, useOpenValuation } from '../../context/workspace';
import { appraise, movedSinceAdoption } from '../../core/appraise';
import type { MethodId } from '../../core/choices';
import { withAdopted } from '../../core/edits';
import { isAssetSheetValid } from '../../core/lifecycle';
import { DASH, shown } from '../../locales/printNumber';
import { AdoptionPanel } from './AdoptionPanel';
import { DisclaimerPanel } from './DisclaimerPanel';
import { EngagementPanel } from './EngagementPanel';
import { FinalValuePanel } from './FinalValuePanel';
import { LedgerPanel } from './LedgerPanel';
import { SignerPanel } from './SignerPanel';
import { useConclusion } from './useConclusion';

export function ResultsScreen({ navigation }: RouteProps<'Results'>) {
  const { t, print } = useLocale();
  const { isWide } = useRoom();
  const valuation = useOpenValuation();
  const edit = useEdit();
  const { save, showReport, shareWorkbook, dialog } = useConclusion();
  const shell = useRef<ShellHandle>(null);
  const ledger = useRef<View>(null);
  const { adopted } = valuation;
  const showMethod = (method: MethodId) => navigation.navigate('Method', { method });
  const amount = (value: number | null = null) => shown(value, print.money) || DASH;
  const saveButton = (
    <Pill filled colour="green" icon="check-circle" label={t('action.save')} onPress={save} />
  );

  return (
    <Shell
      ref={shell}
      title={t('results.title')}
      subtitle={valuation.title}
      actions={<HomeButton />}
      bar={
        <>
          <View style={arrange.wrap}>
            <Pill icon="file-pdf-box" label={t('results.pdf')} onPress={showReport} />
            <Pill icon="file-excel-outline" label={t('results.excel')} onPress={shareWorkbook} />
            {isWide && saveButton}
          </View>
          {!isWide && <View style={arrange.wrap}>{saveButton}</View>}
        </>
      }
    >
      <Columns
        first={
          <>
            <FinalValuePanel valuation={valuation} />
            {adopted && movedSinceAdoption(valuation) && (
              <Notice
                text={t('adopted.moved', {
                  before: amount(adopted.calculatedValue),
                  now: amount(appraise(valuation).calculated?.value),
                })}
                action={{
                  label: t('adopted.keep'),
                  onPress: () => edit((open) => withAdopted(open, { value: adopted.value })),
                }}
              />
            )}
            {!isAssetSheetValid(valuation) && (
              <Notice
                text={t('results.sheetIncomplete')}
                action={{
                  label: t('results.openSheet'),
                  onPress: () => navigation.popTo('Asset', { showFaults: true }),
                }}
              />
            )}
            <LedgerPanel ref={ledger} valuation={valuation} onShowMethod={showMethod} />
          </>
        }
        second={
          <>
            <ReviewNotes
              valuation={valuation}
              onShowAverage={() => shell.current?.reveal(ledger.current)}
              onShowMethod={showMethod}
            />
            <AdoptionPanel adopted={adopted} currency={valuation.currency} />
            <EngagementPanel valuation={valuation} />
            <SignerPanel valuation={valuation} />
            <DisclaimerPanel disclaimer={valuation.disclaimer} />
          </>
        }
      />
      {dialog}
    </Shell>
  );
}
