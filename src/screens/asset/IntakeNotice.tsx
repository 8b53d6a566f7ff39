import { Linking } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { useLocale } from '../../context/settings';
import { Refusal } from '../../core/refusal';
import { describeError } from '../../locales/describeError';
import type { Locale } from '../../locales/locale';
import type { IntakeFailure } from './usePhotoIntake';

function describeFailure({ picked, errors }: IntakeFailure, locale: Locale): string {
  const { t } = locale;
  const causes = errors.map((error) => describeError(error, locale));
  if (picked === 1) return t('photos.failed', { cause: causes[0]! });
  return [
    t('photos.partlyAdded', { count: picked - errors.length, picked: String(picked) }),
    ...[...new Set(causes)].map((cause) =>
      t('photos.leftOut', { count: causes.filter((other) => other === cause).length, cause }),
    ),
  ].join('\n');
}

/** Says how many pictures were not added, and why. */
export function IntakeNotice({ failure }: { failure: IntakeFailure }) {
  const locale = useLocale();
  const [error] = failure.errors;
  const wasDenied = error instanceof Refusal && error.details.id === 'photoPermission';
  const openSettings = { label: locale.t('photos.openSettings'), onPress: () => void Linking.openSettings() };
  return <Notice text={describeFailure(failure, locale)} action={wasDenied ? openSettings : undefined} />;
}
