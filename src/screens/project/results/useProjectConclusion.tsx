import { useState } from 'react';
import { useToast } from '../../../components/feedback/toasts';
import { useTask } from '../../../components/feedback/useTask';
import { SignerQuestion } from '../../../components/statements/signing';
import { useStack } from '../../../context/routes';
import { useLocale, useSettings } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { namedSigner } from '../../../core/signer';
import { useProjectWorkbook } from '../useProjectWorkbook';

/** Save, PDF and Excel. Each completes the project if it can be; otherwise its documents are marked Draft. */
export function useProjectConclusion() {
  const { t } = useLocale();
  const { settings } = useSettings();
  const { current, complete, sign } = useProjectEditor();
  const stack = useStack();
  const toast = useToast();
  const { run } = useTask();
  const workbook = useProjectWorkbook();
  const makers = {
    pdf: () => stack.navigate('ProjectReport', { id: current().id }),
    excel: workbook.shareWorkbook,
  };
  const [unsigned, setUnsigned] = useState<keyof typeof makers | null>(null);

  const deliver = (kind: keyof typeof makers) =>
    run(async () => {
      await complete(settings);
      const { status, signer } = current();
      if (status === 'complete' && !signer && namedSigner(settings)) setUnsigned(kind);
      else await makers[kind]();
    });

  const save = () =>
    run(async () => {
      const wasSaved = await complete(settings);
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
