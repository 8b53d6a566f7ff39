import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { counted } from '../../locales/names';
import { ActionButton, AppText, layouts, type ButtonSpec } from '../layout';
import type { TableState } from './useTableChoices';

interface PreviewBarProps<Role extends string> {
  state: TableState<Role>;
  nameOf(role: Role): string;
  /** How many questions are open besides the table's own. */
  otherQuestions?: number;
  /** Said in place of the count of skipped lines, where those are no loss. */
  settledStatus?: string;
  /** Brings the rows in. */
  action: ButtonSpec;
}

/** What most needs attention, over the preview's one action. Typed cells come first, so that only figures that were shown are used. */
export function PreviewBar<Role extends string>({
  state,
  nameOf,
  otherQuestions = 0,
  settledStatus,
  action,
}: PreviewBarProps<Role>) {
  const locale = useLocale();
  const { t } = locale;
  const { draft, reading } = state;

  function statusOf({ missing, questions, skipped }: typeof reading) {
    const unanswered = questions.filter(({ answer }) => answer === null).length + otherQuestions;
    if (draft) return t('table.applyHint', { line: String(draft.line) });
    if (missing.length > 0) return t('table.missingColumns', { roles: missing.map(nameOf).join(', ') });
    if (unanswered > 0) return t('table.unanswered', { count: unanswered });
    return (
      settledStatus ?? (skipped.length > 0 ? t('table.skippedCount', counted(skipped.length, locale)) : '')
    );
  }
  const status = statusOf(reading);

  return (
    <>
      {status !== '' && (
        <AppText kind="strong" colour={draft ? 'text' : 'amber'} role="status">
          {status}
        </AppText>
      )}
      <View style={layouts.wrap}>
        {draft && <ActionButton label={t('action.cancel')} onPress={state.dropDraft} />}
        <ActionButton
          filled
          icon="check"
          {...(draft ? { label: t('table.apply'), onPress: state.applyDraft } : action)}
        />
      </View>
    </>
  );
}
