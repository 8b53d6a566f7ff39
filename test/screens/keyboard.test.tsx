import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { AboveKeyboard, Scroller } from '../../src/components/layout';
import { settle } from '../support/phone/app';

const only = (platform) => (Platform.OS === platform ? test : () => undefined);

test('on iOS alone, a field that the keyboard would cover is scrolled above it', () => {
  const field = { measureLayout: (_, tell) => tell(0, 600, 300, 44) };
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const onLayout = jest.fn();
  render(<Scroller testID="page" onLayout={onLayout} />);
  const page = screen.getByTestId('page');
  page.props.innerViewRef.current = {};
  const resize = (height) => fireEvent(page, 'layout', { nativeEvent: { layout: { height } } });

  resize(700);
  fireEvent(page, 'focus');
  resize(400);
  fireEvent.scroll(page, { nativeEvent: { contentOffset: { y: 268 } } });
  fireEvent(page, 'focus');
  focused.mockRestore();
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 268 }]] : []);
  expect(onLayout).toHaveBeenCalledTimes(2);
});

only('android')('a screen or dialog that opens while the keyboard stays up ends above it', async () => {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 280 } });
  render(<AboveKeyboard testID="screen" />);
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 280 });
  await settle(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
});
