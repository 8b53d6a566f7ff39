import type { Field, Figure } from '../../core/fields/field';

export type SqlValue = string | number | null;

const CODECS = {
  plain: {
    // iOS and browsers would cut text off at a NUL.
    write: (value: unknown) => (typeof value === 'string' ? value.replace(/\0/g, '') : (value as SqlValue)),
    read: (cell: SqlValue) => cell,
  },
  figure: {
    write: (value: unknown) =>
      typeof value === 'object' && value ? (value as { typed: string }).typed : (value as SqlValue),
    read: (cell: SqlValue): Figure => (typeof cell === 'string' ? { typed: cell } : cell),
  },
  json: {
    write: (value: unknown) => (value === null ? null : JSON.stringify(value)),
    read: (cell: SqlValue): unknown => JSON.parse(cell as string),
  },
  flag: { write: Number, read: Boolean },
};

function codecOf({ kind }: Field) {
  if (kind === 'figure' || kind === 'flag') return CODECS[kind];
  return kind === 'choices' || kind === 'group' || kind === 'rows' ? CODECS.json : CODECS.plain;
}

/** How a field's values go into the cells of its column, and come back. */
export function columnFor(field: Field) {
  const { write, read } = codecOf(field);
  /** What the column gives in a row that is older than itself. */
  const blank = field.kind === 'figure' ? null : field.blank;
  // Every empty list is then one object, which saves memory and compares at a glance.
  const blankCell = write(blank);
  const sql = `"${field.key}"`;
  return {
    key: field.key,
    sql,
    /** A null leaves SQLite far sooner than a text does, even an empty one. */
    selected: blankCell === '' || blankCell === '[]' ? `nullif(${sql}, '${blankCell}') AS ${sql}` : sql,
    write,
    read: (cell: SqlValue): unknown => (cell === null || cell === blankCell ? blank : read(cell)),
  };
}

export type Column = ReturnType<typeof columnFor>;
