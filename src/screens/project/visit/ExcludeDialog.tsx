import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { TextEntry } from '../../../components/fields/TextEntry';
import { ChipButton, layouts } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { Valuation } from '../../../core/valuation';
import { assetName } from '../../../locales/describeProject';

const USUAL_REASONS = ['leased', 'thirdParty', 'scrapped'] as const;

interface ExcludeDialogProps {
  own: Valuation;
  onExclude(reason: string): void;
  onClose(): void;
}

export function ExcludeDialog({ own, onExclude, onClose }: ExcludeDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const [reason, setReason] = useState(own.exclusionReason);
  return (
    <Dialog
      title={t('visit.excludeTitle', { name: assetName(own, locale) })}
      text={t('visit.excludeText')}
      isSticky={reason !== own.exclusionReason}
      onDismiss={onClose}
      confirm={{
        label: t('visit.exclude'),
        disabled: reason.trim() === '',
        onPress: () => onExclude(reason.trim()),
      }}
    >
      <ReasonEntry first={own.exclusionReason} onChange={setReason} />
    </Dialog>
  );
}

/** Holds its own text: a dialog's content is redrawn late, which would move the caret. */
function ReasonEntry({ first, onChange }: { first: string; onChange(reason: string): void }) {
  const { t } = useLocale();
  const [text, setText] = useState(first);
  function write(reason: string) {
    setText(reason);
    onChange(reason);
  }
  return (
    <>
      <TextEntry isRequired label={t('field.reason')} value={text} onChange={write} />
      <View style={layouts.wrap}>
        {USUAL_REASONS.map((usual) => t(`visit.usualReason.${usual}`)).map((label) => (
          <ChipButton key={label} label={label} onPress={() => write(label)} />
        ))}
      </View>
    </>
  );
}
