import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { layouts } from './layouts';
import { TapWatch, type Contact } from './tapWatch';

const contactOf = ({ nativeEvent, target }: GestureResponderEvent): Contact => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  time: nativeEvent.timestamp,
  target: target as unknown as Element,
});

/** Takes a stray tap for itself, before any control within can. A keyboard's presses are no touches, and pass. */
export function TapGuard({ children }: { children: ReactNode }) {
  const [watch] = useState(() => new TapWatch());
  return (
    <View
      onStartShouldSetResponderCapture={(event) => watch.land(contactOf(event)) === 'stray'}
      onTouchMove={(event) => watch.move(contactOf(event))}
      onTouchEnd={(event) => watch.lift(contactOf(event))}
      onTouchCancel={() => watch.forget()}
      style={layouts.fill}
    >
      {children}
    </View>
  );
}
