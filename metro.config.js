const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');
const { glyphsFor } = require('./scripts/glyphs');
const { writeIconSet } = require('./scripts/writeIconSet');

module.exports = (async () => {
  const config = getDefaultConfig(__dirname);

  // In a browser, expo-sqlite loads SQLite as WebAssembly.
  config.resolver.assetExts.push('wasm');

  // The whole icon set takes 1.5 MB, so a release holds only what it can draw. Paper imports the set too, under
  // two names. Development keeps it whole, so that a new icon shows at once.
  const glyphs = glyphsFor(join(__dirname, 'src'));
  const iconSet = await writeIconSet(glyphs, join(__dirname, 'assets'));
  config.resolver.resolveRequest = (context, name, platform) =>
    name.endsWith('vector-icons/MaterialCommunityIcons') && !context.dev
      ? { type: 'sourceFile', filePath: iconSet }
      : context.resolveRequest(context, name, platform);

  return config;
})();
