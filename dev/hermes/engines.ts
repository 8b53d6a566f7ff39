import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import type { Inputs } from './given';

export type Command = [program: string, args: string[]];

const FOLDER = 'dist/engines';
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  { darwin: 'osx', win32: 'win64' }[process.platform as string] ?? 'linux64'
}-bin/hermesc`;

const outputOf = (entry: string, ending: string) => `${FOLDER}/${entry.replace(/\W/g, '-')}.${ending}`;

const giving = (inputs: Partial<Inputs>, sqlite: string) =>
  `globalThis.given = { ...${JSON.stringify(inputs)}, initSqlJs: ${sqlite} };`;

/** Bundles a program, so that no loader is measured with it, and gives the command that runs it on Node. */
export function forNode(entry: string, inputs: Partial<Inputs> = {}, flags: string[] = []): Command {
  const outfile = outputOf(entry, 'node.js');
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
    banner: { js: `'use strict'; ${giving(inputs, "require('sql.js')")}` },
  });
  return [process.execPath, [...flags, outfile]];
}

/** Hermes has no WebAssembly, so SQLite is its asm.js build. What it asks of a browser is hidden from the app. */
const sqliteInJavaScript = () => `((module, exports, crypto, console) => {
  ${readFileSync(require.resolve('sql.js/dist/sql-asm-memory-growth.js'), 'utf8')}
  return module.exports;
})({}, {}, { getRandomValues: (bytes) => bytes }, { log: print, error: print, warn() {} })`;

/** Bundles and compiles a program as Android's release build does, and gives the command that runs it on Hermes. */
export function forHermes(hermes: string, entry: string, inputs: Partial<Inputs>): Command {
  const [start, bundle, bytecode] = [
    outputOf(entry, 'js'),
    outputOf(entry, 'bundle'),
    outputOf(entry, 'hbc'),
  ];
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(start, `import 'expo/src/winter';\nimport '../../${entry}';\n`);
  const embedding = `export:embed --platform android --dev false --minify false --entry-file ${start} --bundle-output ${bundle}`;
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...embedding.split(' ')], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });

  const [host] = buildSync({ entryPoints: ['dev/hermes/host.ts'], bundle: true, write: false }).outputFiles;
  // The host's "use strict" must not come first, where it would govern the whole file.
  writeFileSync(bundle, [giving(inputs, sqliteInJavaScript()), host!.text, readFileSync(bundle)].join('\n'));
  execFileSync(HERMESC, ['-w', '-O', '-emit-binary', '-out', bytecode, bundle]);
  return [hermes, ['-Xmicrotask-queue', bytecode]];
}
