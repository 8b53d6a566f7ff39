import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../context/settings';
import { firstDayOf } from '../../core/days';
import { calendarDay, noonOf } from '../../locales/dates';
import { Dialog } from '../feedback/Dialog';
import { Touchable } from '../layout/Touchable';
import { DAY_RANGE } from './dayRange';
import { fieldStyles } from './Labelled';

export interface DayOpenerProps {
  label: string;
  value: string | null;
  onChange(day: string): void;
  children: ReactNode;
}

const BOUNDS = { minimumDate: noonOf(DAY_RANGE.first), maximumDate: noonOf(DAY_RANGE.last) };

/** Opens the platform's date picker: Android's own dialog, or iOS's wheels in one of ours. */
export function DayOpener({ label, value, onChange, children }: DayOpenerProps) {
  const { t, language, longDate } = useLocale();
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);

  function open() {
    // The answer keeps this time of day, and Hermes may read a past one an hour or two off.
    const start = noonOf(value ? firstDayOf(value) : calendarDay(new Date()));
    if (Platform.OS === 'ios') return setTurnedTo(start);
    DateTimePickerAndroid.open({
      ...BOUNDS,
      mode: 'date',
      value: start,
      positiveButton: { label: t('action.done') },
      negativeButton: { label: t('action.cancel') },
      onValueChange: (_, date) => onChange(calendarDay(date)),
    });
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${value ? longDate(value) : t('form.choose')}`}
        onPress={open}
        style={fieldStyles.opener}
      >
        {children}
      </Touchable>
      {turnedTo && (
        <Dialog
          title={label}
          onDismiss={() => setTurnedTo(null)}
          confirm={{
            label: t('action.done'),
            onPress: () => onChange(calendarDay(turnedTo)),
          }}
        >
          <DateTimePicker
            {...BOUNDS}
            mode="date"
            display="spinner"
            themeVariant="light"
            locale={language}
            value={turnedTo}
            onValueChange={(_, date) => setTurnedTo(date)}
            style={styles.wheels}
          />
        </Dialog>
      )}
    </>
  );
}

// The wheels overrule `width` with their own, which is more than a phone's dialog holds.
const styles = StyleSheet.create({ wheels: { maxWidth: '100%', alignSelf: 'center' } });
