import isEqual from 'fast-deep-equal';
import { View } from 'react-native';
import { Dialog } from '../../components/feedback/Dialog';
import { useUndoOffer } from '../../components/feedback/toasts';
import { AppText, layouts, LinkButton, Panel } from '../../components/layout';
import { Logo } from '../../components/statements/Logo';
import { useStack } from '../../context/routes';
import { useLocale, useSettings } from '../../context/settings';
import { useValuationEditor } from '../../context/workspace';
import { NO_APPRAISER, type Appraiser } from '../../core/settings';
import { namedSigner, signerOf } from '../../core/signer';
import type { Valuation } from '../../core/valuation';

function SignerLines({ signer: { logo, ...lines } }: { signer: Appraiser }) {
  const [first, ...rest] = Object.values(lines).filter((text) => text.trim());
  return (
    <View accessible style={layouts.tight}>
      {logo ? <Logo base64={logo} /> : null}
      <AppText kind="strong">{first}</AppText>
      {rest.length > 0 && <AppText colour="secondary">{rest.join(' · ')}</AppText>}
    </View>
  );
}

/** Whom the documents will print, with this device's signer on offer where that is somebody else. */
export function SignerPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const { settings } = useSettings();
  const editor = useValuationEditor();
  const stack = useStack();
  const offerUndo = useUndoOffer();
  const own = namedSigner(settings);
  const signer = namedSigner(signerOf(valuation, settings));
  return (
    <Panel icon="draw-pen" title={t('signer.title')}>
      {signer ? <SignerLines signer={signer} /> : <AppText colour="secondary">{t('signer.nobody')}</AppText>}
      {own && !isEqual(own, signer) && (
        <LinkButton
          icon="account-switch-outline"
          label={t('signer.useOwn')}
          onPress={() => offerUndo(t('signer.changed'), () => editor.sign(own))}
        />
      )}
      {!own && !signer && (
        <LinkButton
          icon="cog-outline"
          label={t('signer.enterName')}
          onPress={() => stack.navigate('Settings')}
        />
      )}
    </Panel>
  );
}

/** Asked before the first document of a complete valuation that names no signer. */
export function SignerQuestion({ onAnswered, onDismiss }: { onAnswered(): void; onDismiss(): void }) {
  const { t } = useLocale();
  const own = namedSigner(useSettings().settings)!;
  const editor = useValuationEditor();
  function answer(signer: Appraiser) {
    onDismiss();
    editor.sign(signer);
    onAnswered();
  }
  return (
    <Dialog
      title={t('signer.question')}
      text={t('signer.questionHint')}
      confirm={{ label: t('signer.sign'), onPress: () => answer(own) }}
      onDismiss={onDismiss}
    >
      <SignerLines signer={own} />
      <LinkButton label={t('signer.leaveBlank')} onPress={() => answer(NO_APPRAISER)} />
    </Dialog>
  );
}
