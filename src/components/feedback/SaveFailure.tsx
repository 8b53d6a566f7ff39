import { useLocale, useSettings } from '../../context/settings';
import { useSaveFailure, useWorkspace } from '../../context/workspace';
import { describeError } from '../../locales/describeError';
import { Notice } from './Notice';

/** Stays on every screen for as long as a valuation or a setting could not be written. */
export function SaveFailure() {
  const locale = useLocale();
  const { editor } = useWorkspace();
  const stored = useSettings();
  const unsaved = useSaveFailure();
  const failure = unsaved ?? stored.failure;
  if (!failure) return null;

  function retry() {
    if (stored.failure) stored.update({});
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
