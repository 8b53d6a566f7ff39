import { textOf } from '../frame/lines';
import type { Block } from '../frame/types';
import { distinct } from '../lists';
import { totalNamedBy } from './findTotals';
import { groupNamedBy, isCarriedOver } from './labels';
import type { LineFacts } from './lineFacts';

/** What the lines around some assets say of them. */
export interface Group {
  /** As written, since it may state a currency. */
  heading: string;
  class: string;
  location: string;
}

/** Without its sums, or what an export prints on every line. */
function headingOf(
  { source, label, hasAmount, isDescribed }: LineFacts,
  next: LineFacts | undefined,
): string {
  if (hasAmount) return label;
  const cells = source.cells.filter(
    (cell, place) => !isDescribed || cell?.text === label || cell?.text !== next?.source.cells[place]?.text,
  );
  return textOf({ ...source, cells });
}

/** Each asset's group: named by the heading over it, or else by the subtotal under it. */
export function groupsOf(lines: LineFacts[], { titles }: Block): Group[] {
  const groups: Group[] = [];
  let group: Group = { heading: '', class: '', location: '' };

  function open(heading: string) {
    const { of, name } = groupNamedBy(heading);
    group = { ...group, heading, [of ?? 'class']: name };
  }

  // Where each group has the header under its heading, the first heading stands among the titles.
  const title = titles[titles.length - 1];
  if (
    title &&
    lines.some(({ verdict }, i) => verdict === 'groupHeading' && lines[i + 1]?.verdict === 'repeatedHeader')
  )
    open(textOf(title));

  for (const [i, line] of lines.entries()) {
    if (!line.verdict) groups.push(group);
    else if (line.verdict === 'groupHeading') open(headingOf(line, lines[i + 1]));
    else if (line.verdict === 'total' && !isCarriedOver(line.label)) {
      const name = totalNamedBy(line) ?? groupNamedBy(line.label).name;
      const isHeaded = group.class !== '';
      group.class ||= name;
      group = { ...group, class: isHeaded && name === '' ? group.class : '' };
    }
  }
  // A register's one total names no class.
  const [first] = groups;
  if (first?.heading === '' && first === groups[groups.length - 1]) first.class = '';
  return groups;
}

/** A class that is written only on the first line of its run holds for the rest. */
export function filledDown(names: string[]): string[] {
  const written = names.filter(Boolean);
  if (!names[0] || written.length > names.length / 2 || distinct(written).length < written.length)
    return names;
  let last = '';
  return names.map((name) => (last = name || last));
}
