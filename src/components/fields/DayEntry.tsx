import { View } from 'react-native';
import { useLocale } from '../../context/preferences';
import { arrange } from '../layout/arrange';
import { GlyphButton } from '../layout/buttons';
import { Glyph } from '../layout/Glyph';
import { Txt } from '../layout/Txt';
import type { PickerLabelling } from './choices';
import { DayOpener } from './DayOpener';
import { fieldLook, Labelled } from './Labelled';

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
      <View ref={ref} style={[fieldLook.box, error !== undefined && fieldLook.faulty]}>
        <DayOpener label={label} value={value} onChange={onChange}>
          <Txt kind="body" colour={value ? 'text' : 'secondary'} style={arrange.fill}>
            {value ? shortDate(value) : t('form.choose')}
          </Txt>
          {!clear && <Glyph name="calendar-outline" size="title" colour="secondary" />}
        </DayOpener>
        {clear && (
          <GlyphButton icon="close" colour="secondary" label={t('form.clear', { label })} onPress={clear} />
        )}
      </View>
    </Labelled>
  );
}
