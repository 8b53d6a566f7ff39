const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const ICON_SET = `import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from './icons.generated.json';
import font from './icons.generated.ttf';
export default createIconSet(glyphs, 'material-community', font);
`;

/** Writes a module that stands for MaterialCommunityIcons with those glyphs alone, and gives its path. */
async function writeIconSet(glyphs, folder) {
  const font = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  const path = join(folder, 'icons.generated');
  writeFileSync(`${path}.ttf`, await subsetFont(font, characters));
  writeFileSync(`${path}.json`, JSON.stringify(glyphs));
  writeFileSync(`${path}.js`, ICON_SET);
  return `${path}.js`;
}

module.exports = { writeIconSet };
