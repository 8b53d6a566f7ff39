import { useState } from 'react';
import { useToast } from '../../../components/feedback/toasts';
import { useTask } from '../../../components/feedback/useTask';
import { SignerQuestion } from '../../../components/statements/signing';
import { useStack } from '../../../context/routes';
import { useLocale, useSettings } from '../../../context/settings';
import { useProjectEditor, useWorkspace } from '../../../context/workspace';
import { excludedWithoutReason } from '../../../core/projects/completion';
import { namedSigner } from '../../../core/signer';
import { useProjectWorkbook } from '../useProjectWorkbook';

/** Save, PDF and Excel. Each completes the project if it can be; otherwise its documents are marked Draft. */
export function useProjectConclusion() {
  const { t } = useLocale();
  const { settings } = useSettings();
  const { current, complete, sign } = useProjectEditor();
  const { editor } = useWorkspace();
  const stack = useStack();
  const toast = useToast();
  const { run, runAs } = useTask();
  const workbook = useProjectWorkbook();
  const makers = {
    pdf: () => stack.navigate('ProjectReport', { id: current().id }),
    excel: workbook.shareWorkbook,
  };
  const [unsigned, setUnsigned] = useState<keyof typeof makers | null>(null);

  const conclude = () => (excludedWithoutReason(current()).length > 0 ? editor.flush() : complete(settings));

  const deliver = (kind: keyof typeof makers) =>
    run(async () => {
      await conclude();
      const { status, signer } = current();
      if (status === 'complete' && !signer && namedSigner(settings)) setUnsigned(kind);
      else await makers[kind]();
    });

  const save = () =>
    runAs('save', async () => {
      const wasSaved = await conclude();
      if (wasSaved) toast(t(current().status === 'draft' ? 'saving.savedDraft' : 'saving.savedComplete'));
    });

  const question = unsigned && (
    <SignerQuestion
      title={t('projectResults.whoSigns')}
      onSign={(signer) => {
        sign(signer);
        deliver(unsigned);
      }}
      onDismiss={() => setUnsigned(null)}
    />
  );
  return { save, deliver, dialog: question ?? workbook.dialog };
}
