/** A second tap this soon after the first, and this near to it, was aimed at the same thing. */
const DOUBLE_TAP = { ms: 500, reach: 24 };

interface Place {
  x: number;
  y: number;
}

/** A finger or the mouse on the screen. React Native's views offer the same node interface as a browser's. */
export interface Contact extends Place {
  time: number;
  target: Element;
}

interface Tap extends Contact {
  targetWasAt: Place;
  liftedAt?: number;
}

const distance = (a: Place, b: Place) => Math.hypot(a.x - b.x, a.y - b.y);

const repeats = (tap: Tap, next: Contact) =>
  tap.liftedAt !== undefined &&
  next.time - tap.liftedAt < DOUBLE_TAP.ms &&
  distance(tap, next) <= DOUBLE_TAP.reach;

/** The second tap may land on another part of the same control, such as the room around its icon. */
const findsSameControl = ({ target, targetWasAt }: Tap, next: Contact) =>
  target === next.target ||
  (target.isConnected &&
    target.parentNode?.contains(next.target) &&
    distance(targetWasAt, target.getBoundingClientRect()) < 1);

/** Follows touches, to tell the stray one: the second of a double tap, when something else has come under it. */
export class TapWatch {
  private last?: Tap;

  land(contact: Contact): 'stray' | 'meant' {
    if (this.last && repeats(this.last, contact) && !findsSameControl(this.last, contact)) return 'stray';
    this.last = { ...contact, targetWasAt: contact.target.getBoundingClientRect() };
    return 'meant';
  }

  /** A drag is no tap, and a mouse that has left and come back was aimed anew. */
  move(contact: Contact): void {
    if (this.last && distance(this.last, contact) > DOUBLE_TAP.reach) this.forget();
  }

  lift({ time }: Contact): void {
    if (this.last) this.last.liftedAt ??= time;
  }

  forget(): void {
    this.last = undefined;
  }
}
