import isEqual from 'fast-deep-equal';
import type { Checkpoint } from '../../../../core/checkpoint';
import { blankOf } from '../../../../core/fields/field';
import type { Moment } from '../../../../core/lifecycle';
import { LIMITS } from '../../../../core/limits';
import { allAssets, withVersions } from '../../../../core/projects/assetList';
import { blankAsset, withNewAssets } from '../../../../core/projects/edits';
import { CLASS_FIELDS, type AssetClass, type Project } from '../../../../core/projects/project';
import { Refusal } from '../../../../core/refusal';
import { cutText } from '../../../../core/text';
import type { Valuation } from '../../../../core/valuation';
import { finished, mapped, paced, stretch, type Steps } from '../../../../core/steps';
import type { Locale } from '../../../../locales/locale';
import { stage } from '../../stage';
import { tidied } from '../cells';
import type { Register } from '../readRegister';
import type { RegisterRow } from '../types';
import { imprintOf, type Imprint } from './imprint';
import { matchLines } from './matchLines';
import { planClasses, type ClassNames } from './planClasses';
import { assetMaker, type Offer } from './revision';
import { lineDifferences, revisedLine, type Parts } from './splitLines';

export interface ImportChoices {
  classNames?: ClassNames;
  /** The columns that become technical details, by `index`. */
  keptColumns?: number[];
  /** Whether the lines that match no asset are added. */
  addsRest?: boolean;
}

/** The kept columns, each under a label of its own. */
function detailColumnsOf({ columns, roles }: Register, kept: number[], { t }: Locale) {
  return columns.flatMap(({ index, letter, heading }, place) => {
    if (!kept.includes(index) || Object.values(roles).includes(index)) return [];
    const isShared = columns.some((other) => other.heading === heading && other.index !== index);
    return {
      place,
      label: tidied(!heading ? t('table.column', { letter }) : isShared ? `${letter} · ${heading}` : heading),
    };
  });
}

/** A line's values, with the cells that could not be read in its notes. */
function saidBy({ values, unread }: RegisterRow, earlier: Imprint['said'], { t }: Locale): Imprint['said'] {
  const said: Imprint['said'] = { ...values };
  // A blank quantity would count as 1, so one that was not read stays as written, and leaves its asset unvalued.
  for (const [role, text] of unread)
    if (role === 'quantity') said.quantity = { typed: cutText(text, LIMITS.figureLength) };
  // A file with fewer columns says nothing of the cells that the notes hold.
  if (Object.keys(earlier).every((key) => key === 'notes' || key in values))
    said.notes = unread
      .map(([role, text]) => t('register.note', { role: t(`register.role.${role}`), text }))
      .join('\n');
  return said;
}

/** The lines that are taken, with the assets that each stands for. No choice about the import changes these. */
const matched = stage(function* (register: Register, project: Project) {
  const assets = allAssets(project.assets);
  const rows = register.rows.filter(({ isLeftOut }) => !isLeftOut);
  yield* stretch(0, 0.3, mapped(assets, imprintOf));
  const matches = yield* stretch(0.3, 1, matchLines(assets.length > 0 ? rows : [], assets));
  return { assets, rows, matches };
});

function* planOf(
  project: Project,
  register: Register,
  choices: ImportChoices,
  locale: Locale,
  newId: () => string,
) {
  const { t } = locale;
  const { assets, rows, matches } = yield* stretch(0, 0.6, matched(register, project));
  const classes = planClasses(project, rows, choices.classNames ?? new Map(), t('register.generalClass')).map(
    (planned) => ({
      ...planned,
      isNew: planned.id === undefined,
      id: planned.id ?? newId(),
    }),
  );
  const classOf = new Map(classes.flatMap((planned) => planned.rows.map((row) => [row, planned])));
  const detailColumns = detailColumnsOf(register, choices.keptColumns ?? [], locale);

  function offerOf(row: RegisterRow, asset?: Valuation): Offer {
    const { id, life } = classOf.get(row)!;
    const isNew = asset === undefined;
    return {
      said: saidBy(row, asset ? imprintOf(asset).said : {}, locale),
      given:
        isNew && life !== null
          ? { class: id, usefulLife: null }
          : isNew || row.values.class !== undefined
            ? { class: id }
            : {},
      details: detailColumns.map(({ place, label }) => [label, tidied(row.cells[place]!)]),
    };
  }

  function revisionOf(row: RegisterRow) {
    const parts = matches.get(row);
    const differences = parts ? lineDifferences(parts, offerOf(row, parts[0])) : [];
    return differences.length > 0 ? { asset: parts![0], differences } : null;
  }
  const revisions = (yield* stretch(0.7, 1, mapped(rows, revisionOf))).filter((one) => one !== null);
  const rest = rows.filter((row) => !matches.has(row));
  const absentCount = assets.length - [...matches.values()].flat().length;
  // Once every asset has its line, the other lines can only be new.
  const addsRest = choices.addsRest ?? (absentCount === 0 || rest.length === 0 || null);
  const added = addsRest ? rest : [];

  const wanted = new Set<unknown>(added.map((row) => classOf.get(row)!.id));
  for (const { key, to, isEdited } of revisions.flatMap(({ differences }) => differences))
    if (key === 'class' && !isEdited) wanted.add(to);
  const newClasses = classes
    .filter(({ id, isNew }) => isNew && wanted.has(id))
    .map(({ id, name, life }): AssetClass => ({
      ...blankOf(CLASS_FIELDS),
      id,
      name,
      usefulLifeYears: life,
      usefulLifeSource: life === null ? '' : t('register.lifeSource'),
    }));
  const refusal =
    assets.length + added.length > LIMITS.assets
      ? new Refusal({ id: 'tooManyAssets' })
      : project.classes.length + newClasses.length > LIMITS.classes
        ? new Refusal({ id: 'tooManyClasses' })
        : null;

  function* resultAt(now: Moment): Steps<Project> {
    if (refusal) throw refusal;
    const versionsOf = ([row, parts]: [RegisterRow, Parts]) =>
      revisedLine(parts, offerOf(row, parts[0]), newId).filter((version, i) => !isEqual(version, parts[i]));
    const versions = yield* stretch(0, 0.5, mapped([...matches], versionsOf));
    const assetOf = assetMaker(blankAsset('', now, project), newId);
    const made = mapped(added, (row) => assetOf(offerOf(row)));
    return withNewAssets(
      {
        ...project,
        classes: [...project.classes, ...newClasses],
        assets: withVersions(project.assets, versions.flat()),
      },
      yield* stretch(0.5, 1, made),
    );
  }

  return {
    classes,
    /** The lines that match no asset. Until the user says what becomes of them, `addsRest` is null. */
    rest,
    addsRest,
    revisions,
    addedCount: added.length,
    changedCount: revisions.filter(({ differences }) => differences.some(({ isEdited }) => !isEdited)).length,
    matchedCount: matches.size,
    /** The assets that no line matches. They stay as they are. */
    absentCount,
    refusal,
    result: (now: Moment) => finished(resultAt(now)),
    resultPaced: (now: Moment, checkpoint: Checkpoint) => paced(resultAt(now), checkpoint),
  };
}

type PlanInputs = Parameters<typeof planOf>;

/** What a register would do to a project, for the user to see before anything changes. */
export const planImport = (...inputs: PlanInputs) => finished(planOf(...inputs));

export const planImportPaced = (
  ...[project, register, choices, locale, newId, checkpoint]: [...PlanInputs, Checkpoint]
) => paced(planOf(project, register, choices, locale, newId), checkpoint);
