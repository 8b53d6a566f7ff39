// Runs after install. Turns pdf.js's sources into strings that the report preview unpacks in its web view.
const { buildSync } = require('esbuild');
const { readFileSync, writeFileSync } = require('node:fs');
const { gzipSync } = require('node:zlib');

/** Two fifths of the source's size, and ASCII, which Hermes stores at one byte a character. */
const packed = (name) =>
  gzipSync(readFileSync(require.resolve(`pdfjs-dist/legacy/build/${name}`))).toString('base64');

/** What unpacks them, since DecompressionStream has reported faults on iOS 16.4. */
const fflate = buildSync({
  stdin: { contents: "export { gunzipSync } from 'fflate';", resolveDir: '.' },
  globalName: 'fflate',
  target: 'es2020',
  bundle: true,
  minify: true,
  write: false,
}).outputFiles[0].text;

writeFileSync(
  'src/documents/report/pdfjs.generated.json',
  JSON.stringify({ fflate, library: packed('pdf.min.mjs'), worker: packed('pdf.worker.min.mjs') }),
);
