/** In order, and in parts that each fill at most this room. An item too large for one has a part of its own. */
export function inParts<Item>(items: Item[], room: number, sizeOf = (_: Item) => 1): Item[][] {
  const parts: Item[][] = [];
  let left = -1;
  for (const item of items) {
    const size = sizeOf(item);
    if (size > left) {
      parts.push([]);
      left = room;
    }
    parts[parts.length - 1]!.push(item);
    left -= size;
  }
  return parts;
}

/** In parts as equal as can be, so that five with at most four to a part make three and two. */
export function inEvenParts<Item>(items: Item[], most: number): Item[][] {
  const count = Math.ceil(items.length / most);
  const startOf = (part: number) => Math.ceil((part * items.length) / count);
  return Array.from({ length: count }, (_, part) => items.slice(startOf(part), startOf(part + 1)));
}
