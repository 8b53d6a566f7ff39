import { groupedBy } from '../../../../core/groupedBy';
import type { Valuation } from '../../../../core/valuation';
import { totalUnits } from '../../../../core/visit/split';
import { mapped, mappedInTurn, stretch, type Steps } from '../../../../core/steps';
import type { RegisterRow } from '../types';
import type { AssetValues, ValueKey } from './assetValues';
import { imprintOf } from './imprint';
import { wholeLinesOf, type Parts } from './splitLines';

type Said = Partial<AssetValues>;

const keysOf = (said: Said) => (Object.keys(said) as ValueKey[]).filter((key) => key !== 'notes');
const saidOf = ([original]: Parts) => imprintOf(original).said;

/** What a split line is known by when its tag does not tell, the surest first. */
const IDENTITIES: ValueKey[][] = [
  ['tag', 'title', 'location', 'acquisitionDate'],
  ['title', 'location', 'acquisitionDate', 'cost'],
  ['title', 'location', 'acquisitionDate', 'quantity'],
  ['title', 'acquisitionDate', 'cost'],
  ['acquisitionDate', 'cost', 'quantity'],
];

/** Empty where it would rest on neither a description nor a dated cost. */
const identityOf = (said: Said, keys: ValueKey[]) =>
  keys.includes('title') || keys.every((key) => said[key])
    ? JSON.stringify(keys.map((key) => said[key] ?? ''))
    : '';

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
 * with its tag, or else the only split line that is the same in other ways.
 */
export function* matchLines(
  rows: RegisterRow[],
  assets: readonly Valuation[],
): Steps<Map<RegisterRow, Parts>> {
  const rowsByTag = groupedBy(rows, ({ values }) => values.tag ?? '');
  const importedTags = new Set(assets.map((asset) => imprintOf(asset).said.tag));
  /** The register's tag for an asset, until the register takes up one that the appraiser gave it. */
  const tagOf = (asset: Valuation) =>
    (rowsByTag.has(asset.tag) && !importedTags.has(asset.tag) && asset.tag) ||
    imprintOf(asset).said.tag ||
    asset.tag;
  const lines = wholeLinesOf(
    assets,
    (part, original) => !['', tagOf(original)].includes(tagOf(part)) && rowsByTag.has(tagOf(part)),
  );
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
    rowsByTag,
    groupedBy(lines, ([original]) => tagOf(original)),
  );
  for (const keys of IDENTITIES) {
    yield 1;
    const otherLines = lines.filter(([original]) => !matched.has(original));
    const split = [...groupedBy(otherLines, (line) => identityOf(saidOf(line), keys))].filter(
      ([, alike]) => alike.flat().length > 1,
    );
    const otherRows = split.length > 0 ? rows.filter((row) => !matches.has(row)) : [];
    matchUnique(
      groupedBy(otherRows, ({ values }) => identityOf(values, keys)),
      new Map(split),
    );
  }
  return matches;
}
