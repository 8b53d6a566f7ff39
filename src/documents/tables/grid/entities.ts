const NAMED = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }));
const ENTITY = /&(?:#(x[\da-f]{1,5}|\d{1,6})|(\w+));/gi;

/** The text that some XML stands for. */
export const unescaped = (markup: string): string =>
  markup.replace(ENTITY, (whole, code?: string, name = '') =>
    code ? String.fromCodePoint(Number(`0${code}`)) : (NAMED.get(name) ?? whole),
  );
