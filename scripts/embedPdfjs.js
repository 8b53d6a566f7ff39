// Runs after install. Turns pdf.js's sources into strings that the report preview can put in a web view.
const { readFileSync, writeFileSync } = require('node:fs');

/** ASCII only, which Hermes stores at one byte a character, and with nothing that would end a script element. */
const sourceOf = (name) =>
  readFileSync(require.resolve(`pdfjs-dist/legacy/build/${name}`), 'utf8')
    .replace(/[\u0080-\uffff]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`)
    .replace(/<(?=\/script|!--)/gi, '\\x3c');

writeFileSync(
  'src/documents/report/pdfjs.generated.json',
  JSON.stringify({ library: sourceOf('pdf.min.mjs'), worker: sourceOf('pdf.worker.min.mjs') }),
);
