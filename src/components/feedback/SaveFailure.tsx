import { useLocale, usePreferences } from '../../context/preferences';
import { useSaveFailure, useWorkspace } from '../../context/workspace';
import { describeError } from '../../locales/describeError';
import { Notice } from './Notice';

/** Stays on every screen for as long as a valuation or a setting could not be written. */
export function SaveFailure() {
  const locale = useLocale();
  const { editor } = useWorkspace();
  const settings = usePreferences();
  const unsaved = useSaveFailure();
  const failure = unsaved ?? settings.failure;
  if (!failure) return null;

  function retry() {
    if (settings.failure) settings.update({});
    void editor.flush();
  }
  return (
    <Notice
      tone="red"
      text={locale.t('saving.failed', { cause: describeError(failure.error, locale) })}
      action={{
        label: locale.t('action.retry'),
        icon: 'refresh',
        onPress: retry,
      }}
    />
  );
}
