const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const STYLES = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');

/** Each icon's code point, by name. MaterialCommunityIcons is this same font. */
const GLYPHS = Object.fromEntries(
  [...STYLES.matchAll(/\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g)].map(([, name, code]) => [
    name,
    parseInt(code, 16),
  ]),
);

/** What Paper's parts draw unasked. A test holds this list against Paper's source. */
const PAPER_ICONS =
  `arrow-left arrow-up check checkbox-blank-outline checkbox-marked chevron-down chevron-left
  chevron-right chevron-up close close-circle close-circle-outline magnify menu-down minus minus-box page-first
  page-last`.split(/\s+/);

const QUOTED_WORD = /['"`]((?:[a-z\d-]|\$\{[^}]*\})+)(?=['"`])/g;

/** Tells whether a folder's sources quote a name, either whole or in a pattern such as `arrow-${side}`. */
function quotedIn(folder) {
  const words = new Set(
    readdirSync(folder, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => [...readFileSync(join(folder, file), 'utf8').matchAll(QUOTED_WORD)])
      .map(([, word]) => word.replace(/\$\{.*?\}/gs, '.+')),
  );
  const patterns = [...words]
    .filter((word) => word.includes('.+') && /\w-|-\w/.test(word))
    .map((word) => new RegExp(`^${word}$`));
  return (name) => words.has(name) || patterns.some((pattern) => pattern.test(name));
}

/** Those of the glyphs that a folder's sources, or Paper, can draw. */
function glyphsFor(sources) {
  const isQuoted = quotedIn(sources);
  return Object.fromEntries(
    Object.entries(GLYPHS).filter(([name]) => isQuoted(name) || PAPER_ICONS.includes(name)),
  );
}

module.exports = { GLYPHS, glyphsFor };
