import { strFromU8, unzipSync } from 'fflate';

/** One line of what the checks print. */
export type Result = { name: string } & ({ text: string } | { base64: string } | { error: string });

/**
 * A figure that nobody rounded. Each platform has its own exp, log and pow, which can differ in their last bit.
 * No amount in cents is one, whatever its size.
 */
const UNROUNDED = /(?=[\d.]{14})(\d+\.\d{3,}(?:e[+-]?\d+)?)/;
const TOLERANCE = 1e-11;
const SHOWN = 60;

/** A workbook is compared by the files inside it. */
function textOf(result: Result): string {
  if ('error' in result) return result.error;
  if ('text' in result) return result.text;
  const bytes = Buffer.from(result.base64, 'base64');
  return bytes.toString('latin1', 0, 2) === 'PK'
    ? Object.entries(unzipSync(bytes))
        .map(([name, file]) => `${name}\n${strFromU8(file)}`)
        .join('\n')
    : bytes.toString('latin1');
}

const isNear = (a: number, b: number) => Math.abs(a - b) <= TOLERANCE * Math.abs(a);

/** Where two texts first differ in more than the last digits of an unrounded figure. */
function firstDifference(node: string, hermes: string): string | null {
  const [expected, found] = [node.split(UNROUNDED), hermes.split(UNROUNDED)];
  let [inNode, inHermes] = [0, 0];
  for (let i = 0; i < Math.max(expected.length, found.length); i++) {
    const [a = '', b = ''] = [expected[i], found[i]];
    if (a !== b && !(i % 2 === 1 && isNear(Number(a), Number(b)))) {
      while (inNode < node.length && node[inNode] === hermes[inHermes])
        [inNode, inHermes] = [inNode + 1, inHermes + 1];
      const around = (text: string, at: number) =>
        JSON.stringify(text.slice(Math.max(0, at - SHOWN), at + SHOWN));
      return `differs at character ${inNode + 1}\n  Node:   ${around(node, inNode)}\n  Hermes: ${around(hermes, inHermes)}`;
    }
    [inNode, inHermes] = [inNode + a.length, inHermes + b.length];
  }
  return null;
}

/** Holds each of Hermes's results against Node's. A check that throws is a fault even where both engines agree. */
export function compare(ofNode: Result[], ofHermes: Result[]) {
  const verdict = { identical: 0, nearlySo: 0, faults: [] as string[] };
  const byName = new Map(ofHermes.map((result) => [result.name, result]));
  for (const node of ofNode) {
    const hermes = byName.get(node.name);
    byName.delete(node.name);
    const fault = (what: string) => verdict.faults.push(`${node.name}: ${what}`);
    if ('error' in node) fault(`threw on Node: ${node.error}`);
    else if (!hermes) fault('gave nothing on Hermes');
    else if ('error' in hermes) fault(`threw on Hermes: ${hermes.error}`);
    else if (JSON.stringify(node) === JSON.stringify(hermes)) verdict.identical++;
    else {
      const difference = firstDifference(textOf(node), textOf(hermes));
      if (difference) fault(difference);
      else verdict.nearlySo++;
    }
  }
  for (const extra of byName.values())
    verdict.faults.push(`${extra.name}: on Hermes only: ${textOf(extra).slice(0, 10 * SHOWN)}`);
  return verdict;
}
