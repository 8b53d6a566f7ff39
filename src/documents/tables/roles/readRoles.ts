import { fitLine } from '../../../core/text';
import type { TableChoices, TableQuestion } from '../choices';
import type { Steps } from '../steps';
import type { OpenTable } from './openTable';
import { letterOf } from './outline';
import type { RoleColumn, RoleDeclaration, TableContext } from './types';

/** What each role's reader gave. A role without a column gives nothing. */
type Readings<Roles> = {
  [Role in keyof Roles]?: Roles[Role] extends { read(column: RoleColumn): infer Result } ? Result : never;
};

/** Puts each role's column through its declared reader, and gathers what they ask. */
export function* readRoles<Role extends string, Roles extends Record<Role, RoleDeclaration<Role>>>(
  { frame, places }: OpenTable<Role>,
  roles: Roles,
  context: TableContext,
  answers: TableChoices['answers'] = {},
): Steps<{ readings: Readings<Roles>; questions: TableQuestion[] }> {
  const { body, columns, captions, distantCaptions } = frame;
  const groups = body.map(({ group }) => group);
  const questions = new Map<string, TableQuestion>();
  const readings: Record<string, unknown> = {};

  function columnOf(role: Role | undefined) {
    const place = role && places[role];
    return typeof place === 'number'
      ? { ...columns[place]!, cells: body.map(({ cells }) => cells[place]) }
      : null;
  }

  for (const role of Object.keys(roles) as Role[]) {
    const { read, qualifiedBy } = roles[role];
    const column = read && columnOf(role);
    if (!column) continue;
    yield Object.keys(readings).length / Object.keys(places).length;
    const ask: RoleColumn['ask'] = (kind, example, options) => {
      const id = `${role}.${column.index}.${kind}`;
      if (!questions.has(id)) {
        const answer = options.find((option) => option === answers[id]) ?? null;
        const name = fitLine(column.heading) || letterOf(column.index);
        questions.set(id, { id, kind, column: name, example: fitLine(example), options, answer });
      }
      return questions.get(id)!.answer;
    };
    const qualifier = columnOf(qualifiedBy);
    readings[role] = read({ ...context, ...column, qualifier, groups, captions, distantCaptions, ask });
  }
  return { readings: readings as Readings<Roles>, questions: [...questions.values()] };
}
