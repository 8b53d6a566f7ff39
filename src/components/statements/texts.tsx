import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useSettings } from '../../context/settings';
import type { TextKey, Texts } from '../../core/fields/wording';
import { standardText, statedText } from '../../locales/describeStatements';
import { useToast } from '../feedback/toasts';
import { TextEntry } from '../fields/TextEntry';
import { AppText, LinkButton } from '../layout';
import { StatementRow } from './StatementRow';
import { useWording } from './useWording';

export interface TextEditing {
  texts: Texts;
  onChange(changes: Partial<Texts>): void;
  /** Goes back to the standard text, in a way that can be undone. */
  onRestore(key: TextKey): void;
}

/** Edits one standard text, of a report or of Settings. */
export function TextEditor({ name, texts, onChange, onRestore }: TextEditing & { name: TextKey }) {
  const { locale } = useWording(texts);
  const { t } = locale;
  const { settings, update } = useSettings();
  const toast = useToast();
  const standard = standardText(name, locale);
  const own = texts[name];
  function keep() {
    update({ [name]: own });
    toast(t('statements.kept'));
  }
  return (
    <>
      <TextEntry
        label={t(`field.${name}`)}
        isLong
        {...(name === 'disclaimer' ? { placeholder: standard } : { hint: t('statements.emptyHint') })}
        value={own ?? standard}
        onChange={(text) => onChange({ [name]: text === standard ? null : text })}
      />
      {own !== null && (
        <View>
          <LinkButton icon="restore" label={t('results.restoreDisclaimer')} onPress={() => onRestore(name)} />
          {own !== settings[name] && (
            <LinkButton icon="pin-outline" label={t('statements.keep')} onPress={keep} />
          )}
        </View>
      )}
    </>
  );
}

/** Texts as they will be printed, each unfolding into its editor. */
export function TextRows({
  heading,
  names,
  ...editing
}: TextEditing & { heading?: string; names: TextKey[] }) {
  const { locale } = useWording(editing.texts);
  const { t } = locale;
  return (
    <>
      {heading && names.length > 0 ? (
        <AppText kind="badge" colour="subtitle" role="heading" aria-level={3} style={styles.heading}>
          {heading}
        </AppText>
      ) : null}
      {names.map((name) => {
        const text = statedText(name, editing.texts, locale);
        return (
          <StatementRow
            key={name}
            title={t(`field.${name}`)}
            text={text || t('statements.leftOut')}
            isUnsaid={!text}
          >
            <TextEditor name={name} {...editing} />
          </StatementRow>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, textTransform: 'uppercase' },
});
