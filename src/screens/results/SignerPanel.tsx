import isEqual from 'fast-deep-equal';
import { View } from 'react-native';
import { Prompt } from '../../components/feedback/Prompt';
import { useUndoOffer } from '../../components/feedback/toasts';
import { LinkButton } from '../../components/layout/buttons';
import { Panel } from '../../components/layout/Panel';
import { Txt } from '../../components/layout/Txt';
import { useLocale, usePreferences } from '../../context/preferences';
import { useStack } from '../../context/routes';
import { useWorkspace } from '../../context/workspace';
import { NO_APPRAISER, type Appraiser } from '../../core/settings';
import { namedSigner, signerOf } from '../../core/signer';
import type { Valuation } from '../../core/valuation';

function SignerLines({ signer }: { signer: Appraiser }) {
  const [first, ...rest] = Object.values<string>({ ...signer }).filter((text) => text.trim());
  return (
    <View accessible>
      <Txt kind="strong">{first}</Txt>
      {rest.length > 0 && <Txt colour="secondary">{rest.join(' · ')}</Txt>}
    </View>
  );
}

/** Whom the documents will print, with this device's signer on offer where that is somebody else. */
export function SignerPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const { preferences } = usePreferences();
  const { editor } = useWorkspace();
  const stack = useStack();
  const offerUndo = useUndoOffer();
  const own = namedSigner(preferences);
  const signer = namedSigner(signerOf(valuation, preferences));
  return (
    <Panel icon="draw-pen" title={t('signer.title')}>
      {signer ? <SignerLines signer={signer} /> : <Txt colour="secondary">{t('signer.nobody')}</Txt>}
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
  const own = namedSigner(usePreferences().preferences)!;
  const { editor } = useWorkspace();
  function answer(signer: Appraiser) {
    onDismiss();
    editor.sign(signer);
    onAnswered();
  }
  return (
    <Prompt
      title={t('signer.question')}
      text={t('signer.questionHint')}
      confirm={{ label: t('signer.sign'), onPress: () => answer(own) }}
      onDismiss={onDismiss}
    >
      <SignerLines signer={own} />
      <LinkButton label={t('signer.leaveBlank')} onPress={() => answer(NO_APPRAISER)} />
    </Prompt>
  );
}
