const MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

/** An id that looks like a UUID and is always the same for the same words, so that a copy's parts find each other. */
export function derivedId(...words: (string | number)[]): string {
  const text = words.join(' ');
  const quarters = MULTIPLIERS.map((multiplier) => {
    let hash = multiplier;
    for (let i = 0; i < text.length; i++) {
      hash = Math.imul(hash ^ text.charCodeAt(i), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
  });
  return quarters.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
