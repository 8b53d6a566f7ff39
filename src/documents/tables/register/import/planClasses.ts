import { groupedBy } from '../../../../core/groupedBy';
import { allAssets } from '../../../../core/projects/assetList';
import type { Project } from '../../../../core/projects/project';
import { commonest } from '../../lists';
import { classKey, classNamesOf } from '../classNames';
import type { RegisterRow } from '../types';
import { imprintOf } from './imprint';

export interface PlannedClass {
  name: string;
  /** The file's names for it. There are several once classes are merged, and an empty one stands for none. */
  found: string[];
  rows: RegisterRow[];
  /** The project's class of that name, if it has one. */
  id: string | undefined;
  /** The life that all its lines agree on, which a new class then holds for them. */
  life: number | null;
}

/** By the file's name for a class, the user's. Classes that are given one name are merged. */
export type ClassNames = ReadonlyMap<string, string>;

/** The classes that a register's lines go to. One that was imported before goes where most of its assets now are. */
export function planClasses(
  project: Project,
  rows: RegisterRow[],
  names: ClassNames,
  generalName: string,
): PlannedClass[] {
  const imported = allAssets(project.assets).filter(({ asImported }) => asImported !== null);
  const earlier = groupedBy(imported, (asset) => classKey(String(imprintOf(asset).said.class ?? '')));
  const spellings = classNamesOf(rows);
  const planned = new Map<string, PlannedClass>();

  for (const [found, own] of groupedBy(rows, (_, i) => spellings[i]!)) {
    const lastId = found && commonest((earlier.get(classKey(found)) ?? []).map(({ classId }) => classId));
    const name =
      names.get(found) ?? (project.classes.find(({ id }) => id === lastId)?.name || found || generalName);
    const existing = project.classes.find((one) => classKey(one.name) === classKey(name));
    const sofar = planned.get(classKey(name));
    const all = (sofar?.rows ?? []).concat(own);
    const life = all[0]!.values.usefulLife ?? null;
    planned.set(classKey(name), {
      name: existing?.name ?? sofar?.name ?? name,
      found: [...(sofar?.found ?? []), found],
      rows: all,
      id: existing?.id,
      life: !existing && all.every(({ values }) => values.usefulLife === life) ? life : null,
    });
  }
  return [...planned.values()];
}
