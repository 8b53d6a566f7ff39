import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Dialog, DialogScope } from '../../src/components/feedback/Dialog';
import { SettingsScope } from '../../src/context/settings';

const app = (isOpen) => (
  <SettingsScope>
    <PaperProvider>
      <DialogScope>
        <Text>Card</Text>
        {isOpen && <Dialog isSticky title="Exporting" onDismiss={jest.fn()} />}
      </DialogScope>
    </PaperProvider>
  </SettingsScope>
);

const takesTouches = (view) =>
  !view || (StyleSheet.flatten(view.props.style)?.pointerEvents !== 'none' && takesTouches(view.parent));

// A sticky dialog's backdrop is disabled, and gestures pass through such a view (RNViewConfigurationHelper.kt).
test('on Android, no swipe reaches the screens under a dialog', async () => {
  render(app(true));
  expect(takesTouches(await screen.findByText('Cancel'))).toBe(true);
  expect(takesTouches(screen.getByText('Card', { hidden: true }))).toBe(Platform.OS !== 'android');
  screen.rerender(app(false));
  expect(takesTouches(screen.getByText('Card'))).toBe(true);
});
