import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../components/feedback/Dialog';
import { FieldEntry } from '../../components/fields/FieldEntry';
import type { Form } from '../../components/fields/useFields';
import { AppText, FoldedPanel } from '../../components/layout';
import { TextRows } from '../../components/statements/texts';
import { useLocale, useSettings } from '../../context/settings';
import { TEXT_FIELDS, wordingOf, type TextKey } from '../../core/fields/wording';
import { SETTINGS_FIELDS } from '../../core/settings';

const endingIn = (ending: string) =>
  Object.values(TEXT_FIELDS).flatMap(({ key }) => (key.endsWith(ending) ? key : []));

/** The appraiser's own texts, which new valuations start with. */
export function WordingPanel({ form }: { form: Form }) {
  const { t } = useLocale();
  const { settings, update } = useSettings();
  const [toRestore, setToRestore] = useState<TextKey | null>(null);
  const editing = { texts: wordingOf(settings), onChange: update, onRestore: setToRestore };
  return (
    <FoldedPanel icon="text-box-check-outline" title={t('settings.wording')}>
      <AppText colour="secondary">{t('settings.wordingHint')}</AppText>
      <FieldEntry {...form.wire(SETTINGS_FIELDS.validity)} />
      <View>
        <TextRows {...editing} names={['certification', 'scopeOfWork', 'disclaimer']} />
        <TextRows {...editing} names={endingIn('Definition')} heading={t('statements.definitions')} />
        <TextRows {...editing} names={endingIn('NotUsed')} heading={t('statements.notUsed')} />
      </View>
      {toRestore && (
        <Dialog
          title={t('settings.restoreQuestion')}
          text={t('settings.restoreHint')}
          confirm={{ label: t('settings.restore'), onPress: () => update({ [toRestore]: null }) }}
          onDismiss={() => setToRestore(null)}
        />
      )}
    </FoldedPanel>
  );
}
