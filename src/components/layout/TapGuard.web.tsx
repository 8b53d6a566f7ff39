import { useEffect, type ReactNode } from 'react';
import { TapWatch, type Contact } from './tapWatch';

const contactOf = ({ x, y, timeStamp, target }: PointerEvent): Contact => ({
  x,
  y,
  time: timeStamp,
  target: target as Element,
});

function stopStrayTaps() {
  const watch = new TapWatch();
  const listening = new AbortController();
  const first = { capture: true, signal: listening.signal };
  let isStray = false;

  function stop(event: MouseEvent) {
    // A click from the keyboard or a screen reader has a count of 0.
    if (!isStray || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  }

  addEventListener('pointerdown', (event) => (isStray = watch.land(contactOf(event)) === 'stray'), first);
  addEventListener('pointermove', (event) => watch.move(contactOf(event)), first);
  addEventListener('pointerup', (event) => watch.lift(contactOf(event)), first);
  addEventListener('pointercancel', () => watch.forget(), first);
  addEventListener('mousedown', stop, first);
  addEventListener('click', stop, first);
  return () => listening.abort();
}

/** In a browser a press is a click, whichever view holds the touch, so a stray one is stopped at the window. */
export function TapGuard({ children }: { children: ReactNode }) {
  useEffect(() => stopStrayTaps(), []);
  return children;
}
