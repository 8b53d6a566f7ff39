import isEqual from 'fast-deep-equal';
import { View } from 'react-native';
import { useStack } from '../../context/routes';
import { useLocale, useSettings } from '../../context/settings';
import { NO_APPRAISER, type Appraiser } from '../../core/settings';
import { namedSigner, signerOf } from '../../core/signer';
import type { Report } from '../../core/valuation';
import { Dialog } from '../feedback/Dialog';
import { useUndoOffer } from '../feedback/toasts';
import { AppText } from '../layout/AppText';
import { LinkButton } from '../layout/buttons';
import { layouts } from '../layout/layouts';
import { Panel } from '../layout/Panel';
import { Logo } from './Logo';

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

type Signing = { onSign(signer: Appraiser): void };

/** Whom the documents will print, with this device's signer on offer where that is somebody else. */
export function SignerPanel({ report, onSign }: Signing & { report: Report }) {
  const { t } = useLocale();
  const { settings } = useSettings();
  const stack = useStack();
  const offerUndo = useUndoOffer();
  const own = namedSigner(settings);
  const signer = namedSigner(signerOf(report, settings));
  return (
    <Panel icon="draw-pen" title={t('signer.title')}>
      {signer ? <SignerLines signer={signer} /> : <AppText colour="secondary">{t('signer.nobody')}</AppText>}
      {own && !isEqual(own, signer) && (
        <LinkButton
          icon="account-switch-outline"
          label={t('signer.useOwn')}
          onPress={() => offerUndo(t('signer.changed'), () => onSign(own))}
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

/** Asked before the first document of a complete report that names no signer. */
export function SignerQuestion({ title, onSign, onDismiss }: Signing & { title: string; onDismiss(): void }) {
  const { t } = useLocale();
  const own = namedSigner(useSettings().settings)!;
  function leaveBlank() {
    onDismiss();
    onSign(NO_APPRAISER);
  }
  return (
    <Dialog
      title={title}
      text={t('signer.questionHint')}
      confirm={{ label: t('signer.sign'), onPress: () => onSign(own) }}
      onDismiss={onDismiss}
    >
      <SignerLines signer={own} />
      <LinkButton label={t('signer.leaveBlank')} onPress={leaveBlank} />
    </Dialog>
  );
}
