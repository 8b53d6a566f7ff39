import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { compare, type Result } from './compare';
import { forHermes, forNode, type Command } from './engines';
import { printedParts } from './printedParts';

const CHECKS = 'dev/hermes/checks/index.ts';

const filesIn = (folder: string, as: string) =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => statSync(join(folder, name)).isFile())
      .map((name) => [`${as}/${name.replaceAll(sep, '/')}`, readFileSync(join(folder, name), 'base64')]),
  );

/** West of Greenwich and with summer time, so that a day taken for local time on one engine shows. */
const TZ = 'America/Santiago';

async function resultsOf([program, args]: Command): Promise<Result[]> {
  const { stdout } = await promisify(execFile)(program, args, {
    maxBuffer: Infinity,
    env: { ...process.env, TZ },
  });
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => (line.startsWith('{"name"') ? JSON.parse(line) : { name: 'A log', error: line }));
}

async function main({ HERMES, REFERENCE_DATA }: NodeJS.ProcessEnv) {
  if (!HERMES) return console.log('Skipped: set HERMES to the path of a Hermes engine.');
  if (!REFERENCE_DATA)
    console.log('Without REFERENCE_DATA, real registers, indices and listings are left out.');
  const files = {
    ...filesIn('test/cases', 'cases'),
    ...filesIn('test/releases', 'releases'),
    ...(REFERENCE_DATA && filesIn(REFERENCE_DATA, 'reference')),
    ...(await printedParts([1000])),
  };
  const [hermes, node] = [forHermes(HERMES, CHECKS, { files }), forNode(CHECKS, { files })];
  const { identical, nearlySo, faults } = compare(
    ...(await Promise.all([resultsOf(node), resultsOf(hermes)])),
  );
  for (const fault of faults) console.error(fault);
  console.log(
    `Hermes against Node: ${identical} identical, ${nearlySo} equal but for the last digits of unrounded figures, ${faults.length} failed.`,
  );
  if (faults.length > 0) process.exitCode = 1;
}

void main(process.env);
