import { View } from 'react-native';
import { useTask } from '../../components/feedback/useTask';
import { FieldRemark } from '../../components/fields/Labelled';
import { TextEntry } from '../../components/fields/TextEntry';
import type { Form } from '../../components/fields/useFields';
import { FoldedPanel, layouts, LinkButton } from '../../components/layout';
import { Logo } from '../../components/statements/Logo';
import { useLocale } from '../../context/settings';
import { SETTINGS_FIELDS } from '../../core/settings';
import { chooseLogo } from '../../services/photos/logo';

const CONTACTS = [
  [SETTINGS_FIELDS.address, { autoCapitalize: 'words' }],
  [SETTINGS_FIELDS.phone, { keyboardType: 'numbers-and-punctuation' }],
  [SETTINGS_FIELDS.email, { keyboardType: 'email-address', autoCapitalize: 'none' }],
  [SETTINGS_FIELDS.website, { keyboardType: 'url', autoCapitalize: 'none' }],
] as const;

export function FirmPanel({ form }: { form: Form }) {
  const { t } = useLocale();
  const { run, isBusy } = useTask();
  const { value: logo, onChange } = form.wire(SETTINGS_FIELDS.logo);
  const choose = () =>
    run(async () => {
      const chosen = await chooseLogo();
      if (chosen) onChange(chosen);
    });

  return (
    <FoldedPanel icon="domain" title={t('settings.firm')}>
      {logo ? <Logo base64={logo} /> : null}
      <View style={layouts.spread}>
        <LinkButton
          icon="image-outline"
          label={t(logo ? 'settings.changeLogo' : 'settings.chooseLogo')}
          disabled={isBusy}
          onPress={choose}
        />
        {logo ? (
          <LinkButton
            icon="delete-outline"
            colour="red"
            label={t('settings.removeLogo')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {CONTACTS.map(([contact, typing]) => {
        const { field, ...wiring } = form.wire(contact);
        return <TextEntry key={field.key} {...wiring} {...typing} />;
      })}
      <FieldRemark hint={t('settings.firmHint')} />
    </FoldedPanel>
  );
}
