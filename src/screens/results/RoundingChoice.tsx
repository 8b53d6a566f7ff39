import { Segments } from '../../components/fields/choices';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { ROUNDING_MODES, type RoundingMode } from '../../core/rounding';

export function RoundingChoice({ value }: { value: RoundingMode }) {
  const { t } = useLocale();
  const edit = useEdit();
  return (
    <Segments
      label={t('field.roundingMode')}
      options={ROUNDING_MODES}
      value={value}
      nameOf={(mode) => t(`rounding.${mode}`)}
      onChange={(mode) => edit((open) => ({ ...open, roundingMode: mode }))}
    />
  );
}
