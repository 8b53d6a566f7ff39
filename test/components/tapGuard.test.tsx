import { render, screen } from '@testing-library/react-native';
import { TapGuard } from '../../src/components/layout/TapGuard';
import { pickup } from '../support/cases';
import { launch, tap } from '../support/phone/app';

/** Jest's renderer has no native nodes, so these stand for them. */
function node(parentNode) {
  return {
    parentNode,
    isConnected: true,
    y: 0,
    getBoundingClientRect() {
      return { x: 0, y: this.y };
    },
    contains(other) {
      return Boolean(other) && (other === this || this.contains(other.parentNode));
    },
  };
}

const send = (handler, target, timestamp, pageX = 100) =>
  screen.root.props[handler]({ target, nativeEvent: { pageX, pageY: 100, timestamp } });

/** Whether a tap gets past the guard. */
function reaches(...touch) {
  const isTaken = send('onStartShouldSetResponderCapture', ...touch);
  send('onTouchEnd', ...touch);
  return !isTaken;
}

describe('after a tap', () => {
  let button, icon, other;
  beforeEach(() => {
    const page = node();
    button = node(page);
    icon = node(button);
    other = node(page);
    render(<TapGuard />);
  });

  test('what has come over the control is out of reach for half a second', () => {
    expect([reaches(icon, 0), reaches(other, 150), reaches(other, 499, 120), reaches(other, 500)]).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });

  test.each([
    ['gone', { isConnected: false }],
    ['moved', { y: 60 }],
  ])('the neighbour of a control that has %s is out of reach', (_, change) => {
    reaches(button, 0);
    Object.assign(button, change);
    expect(reaches(other, 150)).toBe(false);
  });

  test('any part of the same control can be tapped again at once', () => {
    expect([icon, icon, button, icon].map((part, i) => reaches(part, i * 100))).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  test('another place can be tapped at once', () => {
    reaches(icon, 0);
    expect(reaches(other, 100, 144)).toBe(true);
  });

  test.each(['onTouchMove', 'onTouchCancel'])(
    'that became a scroll (%s), the next touch passes',
    (ending) => {
      send('onStartShouldSetResponderCapture', icon, 0);
      send(ending, icon, 50, 200);
      send('onTouchEnd', icon, 60, 200);
      expect(reaches(other, 150)).toBe(true);
    },
  );
});

test('the guard stands over the screens and their dialogs', async () => {
  await launch(pickup);
  await tap('Export options');
  const guard = screen.UNSAFE_getByType(TapGuard);
  for (const role of ['main', 'dialog']) expect(guard.findAllByProps({ role }).length).toBeGreaterThan(0);
});
