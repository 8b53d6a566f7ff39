import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { layouts } from '../layout/layouts';
import { IconButton } from '../layout/buttons';
import { Icon } from '../layout/Icon';
import { AppText } from '../layout/AppText';
import type { PickerLabelling } from './choices';
import { DayOpener } from './DayOpener';
import { fieldStyles, Labelled } from './Labelled';

interface DayEntryProps extends PickerLabelling {
  value: string | null;
  onChange(day: string): void;
  /** Given for a date that may be left out. */
  onClear?(): void;
}

export function DayEntry({ ref, label, error, value, onChange, onClear }: DayEntryProps) {
  const { t, shortDate } = useLocale();
  const clear = value === null ? undefined : onClear;
  return (
    <Labelled label={label} error={error}>
      <View ref={ref} style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}>
        <DayOpener label={label} value={value} onChange={onChange}>
          <AppText kind="body" colour={value ? 'text' : 'secondary'} style={layouts.fill}>
            {value ? shortDate(value) : t('form.choose')}
          </AppText>
          {!clear && <Icon name="calendar-outline" size="title" colour="secondary" />}
        </DayOpener>
        {clear && (
          <IconButton icon="close" colour="secondary" label={t('form.clear', { label })} onPress={clear} />
        )}
      </View>
    </Labelled>
  );
}
