/** XML's five, and those of HTML that tables in English, Spanish and Portuguese use. */
const NAMED = new Map(
  `&amp <lt >gt "quot 'apos \u00A0nbsp \u00ADshy €euro £pound ¥yen ¢cent °deg ºordm ªordf ·middot ×times ±plusmn µmicro
  ¼frac14 ½frac12 ¾frac34 ²sup2 ³sup3 ®reg ©copy ™trade ¡iexcl ¿iquest «laquo »raquo –ndash —mdash −minus …hellip
  ‘lsquo ’rsquo “ldquo ”rdquo ´acute ØOslash øoslash`
    .split(/[ \n]+/)
    .map((entry) => [entry.slice(1), entry[0]!]),
);
const ACCENTS = {
  acute: '\u0301',
  grave: '\u0300',
  circ: '\u0302',
  tilde: '\u0303',
  uml: '\u0308',
  cedil: '\u0327',
};
const ENTITY = new RegExp(
  `&(?:#([xX][\\da-fA-F]{1,5}|\\d{1,6})|(\\w)(${Object.keys(ACCENTS).join('|')})|(\\w+));`,
  'g',
);

/** The text that some XML or HTML stands for. */
export const unescaped = (markup: string): string =>
  markup.replace(
    ENTITY,
    (whole, code?: string, letter?: string, accent?: keyof typeof ACCENTS, name = '') => {
      if (code) return String.fromCodePoint(Number(`0${code}`));
      return accent ? `${letter}${ACCENTS[accent]}`.normalize() : (NAMED.get(name) ?? whole);
    },
  );
