import { fitLine } from '../../../core/text';
import type { TableChoices, TableQuestion } from '../choices';
import type { OpenTable } from './openTable';
import { letterOf } from './outline';
import type { RoleColumn, RoleDeclaration, TableContext } from './types';

/** What each role's reader gave. A role without a column gives nothing. */
type Readings<Roles> = {
  [Role in keyof Roles]?: Roles[Role] extends { read(column: RoleColumn): infer Result } ? Result : never;
};

/** Puts each role's column through its declared reader, and gathers what they and any later stage ask. */
export function* readRoles<Role extends string, Roles extends Record<Role, RoleDeclaration<Role>>>(
  { frame, places }: OpenTable<Role>,
  roles: Roles,
  context: TableContext,
  answers: TableChoices['answers'] = {},
) {
  const { body, columns, captions, distantCaptions } = frame;
  const groups = body.map(({ group }) => group);
  const questions: TableQuestion[] = [];
  const readings: Record<string, unknown> = {};

  function columnOf(role: Role | undefined) {
    const place = role && places[role];
    return typeof place === 'number'
      ? { ...columns[place]!, cells: body.map(({ cells }) => cells[place]) }
      : null;
  }

  const askAbout =
    (role: Role): RoleColumn['ask'] =>
    (kind, example, options) => {
      const { index, heading } = columns[places[role]!]!;
      const id = `${role}.${index}.${kind}`;
      const answer = options.find((option) => option === answers[id]) ?? null;
      if (!questions.some((asked) => asked.id === id))
        questions.push({
          id,
          kind,
          column: fitLine(heading) || letterOf(index),
          example: fitLine(example),
          options,
          answer,
        });
      return answer;
    };

  for (const role of Object.keys(roles) as Role[]) {
    const { read, qualifiedBy } = roles[role];
    const column = read && columnOf(role);
    if (!column) continue;
    yield Object.keys(readings).length / Object.keys(places).length;
    const ask = askAbout(role);
    const qualifier = columnOf(qualifiedBy);
    readings[role] = read({ ...context, ...column, qualifier, groups, captions, distantCaptions, ask });
  }
  return { readings: readings as Readings<Roles>, questions, askAbout };
}
