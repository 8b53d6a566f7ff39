import type { Field } from '../fields/field';
import type { History } from '../fields/history';
import { MEMBERSHIP_FIELDS } from '../fields/membership';
import { unseenBy } from './history';
import { choicesApart, firstMoved, rowsOf, withFieldsOf, type Kind } from './units';

export type Side = 'mine' | 'theirs';
export type Both<Item> = Record<Side, Item>;

/** One way in which two versions of a project differ. */
export interface Difference extends Partial<Both<object>> {
  /** Names it in the user's choices. */
  key: string;
  kind: Kind;
  /** The asset or the project that it is part of. */
  ownerId: string;
  /** None when the record is on one side only. */
  fields: Field[];
}

/** Told of each difference, and of the side whose version follows from the other's, if either's does. Says which to take. */
export type Judge = (difference: Difference, later: Side | null) => Side;

/** Each side's own rows keep their places. Rows added at the same place go by id, so the order of merges does not matter. */
function interleaved(first: string[], second: string[]): string[] {
  const [inFirst, inSecond] = [new Set(first), new Set(second)];
  const ids = new Set<string>();
  for (let [i, j] = [0, 0]; i < first.length || j < second.length;) {
    const [a, b] = [first[i], second[j]];
    ids.add(a === undefined || (b !== undefined && !inFirst.has(b) && (inSecond.has(a) || b < a)) ? b! : a);
    while (ids.has(first[i]!)) i++;
    while (ids.has(second[j]!)) j++;
  }
  return [...ids];
}

/** Merges two versions of an asset, or of a project's own record. A side that deleted it has its history alone. */
export function mergeRecord<Owner extends object>(
  ownerKind: Kind<Owner>,
  ownerId: string,
  owners: Partial<Both<Owner>>,
  histories: Both<History>,
  judge: Judge,
): Owner | undefined {
  const pathsOf = (history: History) => new Set(history.map(({ of }) => of));
  const news = {
    mine: pathsOf(unseenBy(histories.theirs, histories.mine)),
    theirs: pathsOf(unseenBy(histories.mine, histories.theirs)),
  };
  function laterAt(...paths: string[]): Side | null {
    const [isMine, isTheirs] = [news.mine, news.theirs].map((edits) => paths.some((path) => edits.has(path)));
    return isMine === isTheirs ? null : isMine ? 'mine' : 'theirs';
  }

  function merged<Item extends object>(kind: Kind<Item>, sides: Partial<Both<Item>>, at: string) {
    const { mine, theirs } = sides;
    const ask = (path: string, fields: Field[], later: Side | null) =>
      judge({ ...sides, key: `${ownerId}/${path}`, kind, ownerId, fields }, later);

    if (!mine || !theirs) {
      const [holder, other] = mine ? (['mine', 'theirs'] as const) : (['theirs', 'mine'] as const);
      const isChanged = () => [...news[holder]].some((path) => path.startsWith(at));
      return sides[ask(at, [], !news[other].has(at) ? holder : isChanged() ? null : other)];
    }

    let item = mine;
    for (const units of choicesApart(kind, mine, theirs)) {
      const paths = units.map(({ name }) => at + name);
      const fields = units.flatMap((unit) => unit.fields);
      if (ask(paths[0]!, fields, laterAt(...paths)) === 'theirs')
        item = withFieldsOf(kind, item, theirs, fields);
    }

    for (const [key, rowKind] of Object.entries(kind.lists)) {
      const [own, others] = [rowsOf(mine, key, rowKind), rowsOf(theirs, key, rowKind)];
      if (own.size + others.size === 0) continue;
      const orders = [[...own.keys()], [...others.keys()]] as [string[], string[]];
      if (laterAt(at + key) === 'theirs') {
        orders.reverse();
        const id = firstMoved(own, others);
        const order = {
          key: `${ownerId}/${at}${key}`,
          kind: rowKind,
          ownerId,
          fields: [MEMBERSHIP_FIELDS.position],
        };
        if (id) judge({ ...order, mine: own.get(id), theirs: others.get(id) }, 'theirs');
      }
      const rows = interleaved(...orders).flatMap(
        (id): object[] =>
          merged(rowKind, { mine: own.get(id), theirs: others.get(id) }, `${at}${key}/${id}/`) ?? [],
      );
      const kept = [...own.values()];
      if (rows.length !== kept.length || rows.some((row, i) => row !== kept[i]))
        item = { ...item, [key]: rows };
    }
    return item;
  }

  return (owners.mine ?? owners.theirs) && merged(ownerKind, owners, '');
}
