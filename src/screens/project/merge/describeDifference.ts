import type { Field } from '../../../core/fields/field';
import type { ExchangeRate } from '../../../core/fields/shared';
import { unseenBy } from '../../../core/merging/history';
import type { Both, Difference, Side } from '../../../core/merging/mergeRecord';
import { readField } from '../../../core/merging/units';
import { assetIn } from '../../../core/projects/assetList';
import type { Project } from '../../../core/projects/project';
import type { AssetPhoto, Valuation } from '../../../core/valuation';
import { assetName } from '../../../locales/describeProject';
import type { Locale } from '../../../locales/locale';
import { counted } from '../../../locales/names';
import { fullLabel, isPrinted, printField, printLabelled, standingAlone } from './printFields';

type Versions = Both<Project>;

const assetOf = (id: string, { mine, theirs }: Versions) =>
  assetIn(mine.assets, id) ?? assetIn(theirs.assets, id);

export function ownerName(ownerId: string, versions: Versions, locale: Locale): string {
  const asset = assetOf(ownerId, versions);
  return asset ? assetName(asset, locale) : locale.t('merge.wholeProject');
}

/** The photo, class, series or rate that differs. An asset or the project itself gives no text. */
function partName({ kind, ownerId, mine, theirs }: Difference, versions: Versions, { t }: Locale): string {
  const part = mine ?? theirs;
  if (kind.name === 'asset' || kind.name === 'project') return '';
  if (kind.name === 'rate') return t('merge.part.rate', { name: (part as ExchangeRate).currency });
  if (kind.name !== 'photo')
    return t(`merge.part.${kind.name}`, { name: (part as { name: string }).name || t('merge.unnamed') });
  const { photos } = assetIn(versions[mine ? 'mine' : 'theirs'].assets, ownerId)!;
  return t('merge.part.photo', {
    name: String(photos.findIndex(({ id }) => id === (part as AssetPhoto).id) + 1),
  });
}

/** The photo that differs, or those of an asset that is on one side only. */
export function photosIn({ kind, fields, mine, theirs }: Difference): AssetPhoto[] {
  const part = mine ?? theirs;
  if (kind.name === 'photo') return [part as AssetPhoto];
  return kind.name === 'asset' && fields.length === 0 ? (part as Valuation).photos : [];
}

const readerOf = (difference: Difference, side: Side) => (field: Field) =>
  readField(difference.kind, difference[side] as never, field);

/** What it takes to print one side's values. */
function viewFrom(side: Side, difference: Difference, versions: Versions, locale: Locale) {
  const project = versions[side];
  const asset =
    difference.kind.name === 'asset'
      ? (difference[side] as Valuation)
      : assetIn(project.assets, difference.ownerId);
  const setting = { project, asset, locale };
  return [
    readerOf(difference, side),
    setting,
    readerOf(difference, side === 'mine' ? 'theirs' : 'mine'),
  ] as const;
}

const joined = (...names: string[]) => names.filter(Boolean).join(' · ');

/** What comes in: each field's old and new value, or else what happens in a word. */
export function describeIncoming(
  difference: Difference,
  versions: Versions,
  locale: Locale,
): { label: string; from?: string; to: string }[] {
  const { t } = locale;
  const { fields } = difference;
  const part = partName(difference, versions, locale);
  if (fields.length === 0)
    return [{ label: part, to: t(difference.theirs ? 'merge.isAdded' : 'merge.isDeleted') }];

  const [before, after] = [
    viewFrom('mine', difference, versions, locale),
    viewFrom('theirs', difference, versions, locale),
  ];
  const labelFor = (field: Field) => joined(part, fullLabel(field, locale));
  const lines = standingAlone(fields, after[0]).flatMap((field) => {
    const from = printField(field, fields, ...before) || t('merge.blank');
    const to = printField(field, fields, ...after) || t('merge.blank');
    return from === to ? [] : { label: labelFor(field), from, to };
  });
  return lines.length > 0 ? lines : [{ label: labelFor(fields[0]!), to: t('merge.isUpdated') }];
}

/** What one side did to a record that the other deleted. */
function editsAtRisk(side: Side, difference: Difference, versions: Versions, locale: Locale): string[] {
  const { key, ownerId, kind } = difference;
  const historyIn = (project: Project) =>
    (ownerId === project.id
      ? project
      : (assetIn(project.assets, ownerId) ?? project.deletedAssets.find(({ id }) => id === ownerId))
    )?.changes ?? [];
  const edits = unseenBy(historyIn(versions[side === 'mine' ? 'theirs' : 'mine']), historyIn(versions[side]));
  const paths = edits.map(({ of }) => `${ownerId}/${of}`);
  const [read, setting] = viewFrom(side, difference, versions, locale);
  const lines = kind.units
    .filter(({ name }) => paths.includes(key + name))
    .flatMap(({ fields }) => printLabelled(fields, read, setting));
  return paths.some((path) => path.startsWith(`${key}photos/`))
    ? [...lines, locale.t('merge.photos', counted(setting.asset!.photos.length, locale))]
    : lines;
}

/** What a conflict is about, and what each side would leave. */
export function describeConflict(difference: Difference, versions: Versions, locale: Locale) {
  const { t } = locale;
  const { fields } = difference;
  const [first] = fields;

  function textOf(side: Side): string {
    if (!difference[side]) return t('merge.delete');
    if (!first) return [t('merge.keep'), ...editsAtRisk(side, difference, versions, locale)].join('\n');
    if (!isPrinted(first)) return t(`merge.asIn.${side}`);
    const view = viewFrom(side, difference, versions, locale);
    const others = standingAlone(fields, view[0]).filter(
      (field) => field !== first && field.name !== 'usageUnit',
    );
    const lines = [printField(first, fields, ...view), ...printLabelled(others, ...view)];
    return lines.filter(Boolean).join('\n') || t('merge.blank');
  }

  const subject = first
    ? fullLabel(first, locale)
    : t(difference.mine ? 'merge.theyDeleted' : 'merge.youDeleted');
  return {
    label: joined(partName(difference, versions, locale), subject),
    mine: textOf('mine'),
    theirs: textOf('theirs'),
  };
}
