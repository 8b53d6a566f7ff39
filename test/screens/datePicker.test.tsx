import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { pickup, withFields } from '../support/cases';
import { launch, PICKUP, settle, tap } from '../support/phone/app';

const HOUR = 3_600_000;

async function openBlankDate() {
  await launch(withFields(pickup, { acquisitionDate: null }));
  await tap(PICKUP);
  await tap(/^Acquisition date: Choose/);
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

// Both pickers keep the time of day that they were given (DatePickerModule.java, onDateSet). Hermes reads the answer
// with today's standard offset (DateUtil.cpp, localTZA), which a zone such as Caracas or Cancún did not always have.
test('a blank date starts at noon, so that the day picked holds though the zone has moved since', async () => {
  const { value, onValueChange } = await openBlankDate();
  expect(value.toTimeString()).toMatch(/^12:00:00/);
  await settle(() => onValueChange({}, new Date(new Date(value).setFullYear(2020, 2, 10) + HOUR)));
  if (Platform.OS === 'ios') await tap('Done');
  expect(screen.getByLabelText(/^Acquisition date:/)).toHaveAccessibleName('Acquisition date: 10 March 2020');
});

test('the picker offers the years that a typed date may have, and no others', async () => {
  expect(await openBlankDate()).toMatchObject({
    minimumDate: new Date(1900, 0, 1, 12),
    maximumDate: new Date(2999, 11, 31, 12),
  });
});

if (Platform.OS === 'ios') {
  // The picker replaces its style's width with its own (ComponentDescriptors.h, adopt).
  test('the wheels are light, in the app’s language, and no wider than their dialog', async () => {
    const { style, ...props } = await openBlankDate();
    expect(props).toMatchObject({ themeVariant: 'light', locale: 'en' });
    expect(StyleSheet.flatten(style)).toEqual({ maxWidth: '100%', alignSelf: 'center' });
  });

  test('wheels that are turned and cancelled change nothing', async () => {
    const { onValueChange } = await openBlankDate();
    await settle(() => onValueChange({}, new Date(2020, 2, 10, 12)));
    await tap('Cancel');
    expect(screen.getByLabelText(/^Acquisition date: Choose/)).toBeOnTheScreen();
  });
}
