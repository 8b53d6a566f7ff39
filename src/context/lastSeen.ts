/** A screen may be drawn once more after its record has closed. It then keeps the last version that it saw. */
export function lastSeen<Item>(find: () => Item | undefined): () => Item {
  let seen = find();
  if (!seen) throw new Error('The record is not open');
  return () => (seen = find() ?? seen!);
}
