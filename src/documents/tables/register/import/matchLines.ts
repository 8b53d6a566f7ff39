import { groupedBy } from '../../../../core/groupedBy';
import { totalUnits } from '../../../../core/visit/split';
import { mapped, mappedInTurn, stretch, type Steps } from '../../steps';
import type { RegisterRow } from '../types';
import type { AssetValues, ValueKey } from './assetValues';
import { imprintOf } from './imprint';
import type { Parts } from './splitLines';

type Said = Partial<AssetValues>;

const keysOf = (said: Said) => (Object.keys(said) as ValueKey[]).filter((key) => key !== 'notes');
const saidOf = ([original]: Parts) => imprintOf(original).said;
const identityOf = ({ tag, title, location, acquisitionDate }: Said) =>
  JSON.stringify([tag, title, location, acquisitionDate].map((text) => text ?? ''));

/** Parts that no original lists, in a duplicate or after a deletion, are still one line if they fit in its quantity. */
function soleLine(lines: Parts[] = []): Parts | undefined {
  if (lines.length < 2) return lines[0];
  const parts = lines.flat() as Parts;
  const isOne =
    parts.every(({ asImported }) => asImported === parts[0].asImported) &&
    totalUnits(parts) <= Number(saidOf(parts).quantity);
  return isOne ? parts : undefined;
}

/**
 * The assets that each line stands for: those whose line is unchanged since the last import, or else the only ones
 * with its tag, or else the only split line with its description, place and date.
 */
export function* matchLines(rows: RegisterRow[], lines: Parts[]): Steps<Map<RegisterRow, Parts>> {
  const matches = new Map<RegisterRow, Parts>();
  const inFile = keysOf(rows[0]?.values ?? {});

  const imports = [...groupedBy(lines, (line) => keysOf(saidOf(line)).join()).values()];
  yield* mappedInTurn(imports, function* (imported) {
    // A file may gain or lose columns. One that does both is another table.
    const earlier = keysOf(saidOf(imported[0]!));
    const shared = inFile.filter((key) => earlier.includes(key));
    if (shared.length === 0 || shared.length < Math.min(inFile.length, earlier.length)) return;
    const wording = (said: Said) => JSON.stringify(shared.map((key) => said[key]));
    const wordings = yield* stretch(
      0,
      0.5,
      mapped(imported.reverse(), (line) => wording(saidOf(line))),
    );
    const waiting = groupedBy(imported, (_, i) => wordings[i]);
    function matchUnchanged(row: RegisterRow) {
      const line = waiting.get(wording(row.values))?.pop();
      if (line) matches.set(row, line);
    }
    yield* stretch(0.5, 1, mapped(rows, matchUnchanged));
  });

  const matched = new Set([...matches.values()].flat());
  function matchUnique(rowsByKey: Map<string, RegisterRow[]>, linesByKey: Map<string, Parts[]>) {
    for (const [key, [row, twin]] of rowsByKey) {
      const line = key && !twin && !matches.has(row!) && soleLine(linesByKey.get(key));
      if (!line || line.some((part) => matched.has(part))) continue;
      matches.set(row!, line);
      for (const part of line) matched.add(part);
    }
  }
  matchUnique(
    groupedBy(rows, ({ values }) => values.tag ?? ''),
    groupedBy(lines, (line) => saidOf(line).tag || line[0].tag),
  );
  const otherRows = rows.filter((row) => !matches.has(row));
  const otherLines = lines.filter(([original]) => !matched.has(original));
  const byIdentity = groupedBy(otherLines, (line) => identityOf(saidOf(line)));
  matchUnique(
    groupedBy(otherRows, ({ values }) => identityOf(values)),
    new Map([...byIdentity].filter(([, alike]) => alike.flat().length > 1)),
  );
  return matches;
}
