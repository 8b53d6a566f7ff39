import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { pickup } from '../support/cases';
import { launch, PICKUP, settle, tap } from '../support/phone/app';

const cards = () => screen.getAllByRole('button', { name: PICKUP });

/** Swipes the library's one card, and waits for it to come to rest. */
async function swipe(translationX, state = State.END) {
  await launch(pickup);
  const row = screen.UNSAFE_getByType(Swipeable);
  await settle(() => row.instance.setState({ rowWidth: 358, leftWidth: 96, rightOffset: 262 }));
  const pan = row.find(({ type, props }) => type === 'View' && props.handlerType === 'PanGestureHandler');
  await settle(() => fireGestureHandler(pan, [{ state: State.ACTIVE }, { state, translationX }]));
  await waitFor(() => expect(row.instance.state.rowState).toBe(0));
  await settle();
}

test('a swipe to the right duplicates', async () => {
  await swipe(120);
  await waitFor(() => expect(cards()).toHaveLength(2));
});

test('a swipe to the left asks before deleting', async () => {
  await swipe(-120);
  await tap('Delete');
  expect(await screen.findByText('No valuations yet')).toBeOnTheScreen();
});

// Swipeable takes any end of a drag for a release (Swipeable.tsx, onHandlerStateChange).
test('a swipe that the system takes over, as for Android’s Back, does nothing, and the card still opens', async () => {
  await swipe(120, State.CANCELLED);
  expect(cards()).toHaveLength(1);
  await tap(PICKUP);
  expect(screen.getByLabelText(/^Brand/)).toBeOnTheScreen();
});
