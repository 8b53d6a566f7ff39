import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useToast } from '../../components/feedback/toasts';
import { useShare } from '../../components/feedback/useShare';
import { useTask } from '../../components/feedback/useTask';
import { useGoToCause } from '../../components/fields/useGoToField';
import { SignerQuestion } from '../../components/statements/signing';
import { useStack } from '../../context/routes';
import { useLocale, useSettings } from '../../context/settings';
import { useValuationEditor } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { awaitedOf, headlineReason } from '../../core/conclusion';
import { namedSigner } from '../../core/signer';
import type { Valuation } from '../../core/valuation';
import { subjectOf } from '../../documents/facts';
import { fileNameFor } from '../../documents/fileName';
import { describeReason } from '../../locales/describeReason';
import { outgoingFileOf } from '../../services/outgoingFileOf';

const loadWorkbookWriter = () => import('../../documents/workbook/buildWorkbook');

type Delivery = (valuation: Valuation) => unknown;

/**
 * Save, PDF and Excel. Each of them completes the valuation if it can be. Leaving the screen does so only
 * the first time, so that a signed figure is never replaced unasked.
 */
export function useConclusion(showAwaited: () => void) {
  const locale = useLocale();
  const { t } = locale;
  const { settings } = useSettings();
  const editor = useValuationEditor();
  const stack = useStack();
  const goToCause = useGoToCause();
  const toast = useToast();
  const share = useShare();
  const { run, runAs } = useTask();
  const [awaitingSigner, setAwaitingSigner] = useState<{ make: Delivery } | null>(null);

  const leave = useLatestCallback(() => {
    if (!editor.current().wasComplete) void editor.complete(settings);
  });
  useFocusEffect(useCallback(() => leave, [leave]));

  const deliver = (make: Delivery) =>
    run(async () => {
      await editor.complete(settings);
      const valuation = editor.current();
      const reason = headlineReason(valuation);
      if (reason?.field) goToCause(reason);
      if (reason) {
        const cause = describeReason(reason, locale);
        return toast(
          t(appraise(valuation).reason ? 'results.needsFinalValue' : 'liquidation.first', { cause }),
        );
      }
      const { questions, confirmations } = awaitedOf(valuation);
      if (questions.length + confirmations.length > 0) {
        showAwaited();
        return toast(t(confirmations.length > 0 ? 'presumed.first' : 'question.first'));
      }
      const asksWhoSigns = valuation.status === 'complete' && !valuation.signer && namedSigner(settings);
      return asksWhoSigns ? setAwaitingSigner({ make }) : make(valuation);
    });

  return {
    dialog: awaitingSigner && (
      <SignerQuestion
        title={t('signer.question')}
        onSign={(signer) => {
          editor.sign(signer);
          void deliver(awaitingSigner.make);
        }}
        onDismiss={() => setAwaitingSigner(null)}
      />
    ),
    save: () =>
      runAs('save', async () => {
        if (await editor.complete(settings))
          toast(t(editor.current().status === 'complete' ? 'saving.savedComplete' : 'saving.savedDraft'));
      }),
    showReport: () => deliver(({ id }) => stack.navigate('Report', { id })),
    shareWorkbook: () =>
      deliver(async (valuation) => {
        const bytes = (await loadWorkbookWriter()).buildWorkbook(subjectOf(valuation, settings, locale));
        await share(
          await outgoingFileOf(bytes, fileNameFor(valuation.title, valuation.valuationDate, 'xlsx'), 'xlsx'),
        );
      }),
  };
}
