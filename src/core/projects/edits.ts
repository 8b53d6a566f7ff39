import { withAsset } from '../edits';
import { blankOf } from '../fields/field';
import { blankValuation, type Moment } from '../lifecycle';
import { LIMITS } from '../limits';
import { METHOD_IDS, type MethodParams } from '../methods';
import { Refusal } from '../refusal';
import type { Valuation } from '../valuation';
import { lineOf, resolvedOf } from './assetLine';
import { allAssets, assetIn, assetListOf, withVersions } from './assetList';
import { PROJECT_FIELDS, type Project, type ProjectRecord } from './project';
import { PROJECT_WIDE } from './resolve';

/** It starts as a new valuation would: dated today, with the currency, rounding and texts of Settings. */
export function blankProject(...start: Parameters<typeof blankValuation>): Project {
  const shared = Object.entries(blankValuation(...start)).filter(([key]) => key in PROJECT_FIELDS);
  return { ...blankOf(PROJECT_FIELDS), ...Object.fromEntries(shared), assets: assetListOf([]) };
}

/** Its salvage starts blank, so that it follows its class. */
export function blankAsset(id: string, now: Moment, project: ProjectRecord): Valuation {
  const { currency, roundingMode, valuationDate } = project;
  const blank = withAsset(blankValuation(id, now, { currency, roundingMode }), { type: 'equipment' });
  return { ...blank, projectId: project.id, valuationDate, salvagePercent: null };
}

/** With these assets after its own. */
export function withNewAssets(project: Project, added: readonly Valuation[]): Project {
  const assets = allAssets(project.assets);
  if (assets.length + added.length > LIMITS.assets) throw new Refusal({ id: 'tooManyAssets' });
  const last = assets[assets.length - 1]?.position ?? 0;
  const placed = added.map((asset, i) => ({ ...asset, projectId: project.id, position: last + i + 1 }));
  return { ...project, assets: assetListOf([...assets, ...placed]) };
}

/** A change that gives an asset back as it was leaves it alone. */
export function withChangedAssets(
  project: Project,
  ids: readonly string[],
  change: (asset: Valuation) => Valuation,
): Project {
  const versions = ids.flatMap((id) => {
    const asset = assetIn(project.assets, id);
    const version = asset && change(asset);
    return version && version !== asset ? [version] : [];
  });
  return { ...project, assets: withVersions(project.assets, versions) };
}

export function withoutAssets(project: Project, ids: readonly string[]): Project {
  const gone = new Set(ids);
  return { ...project, assets: assetListOf(allAssets(project.assets).filter(({ id }) => !gone.has(id))) };
}

/** The own record, with whatever differs between two versions of the resolved one. */
function withDifferences<Part extends object>(own: Part, before: Part, after: Part): Part {
  if (before === after) return own;
  const changed = { ...own };
  for (const key in after) if (after[key] !== before[key]) changed[key] = after[key];
  return changed;
}

/**
 * Makes a change that was meant for a whole valuation. The asset keeps only what the change itself set, so
 * nothing inherited is copied into it, and a rate or the rounding goes to the project.
 */
export function withResolvedChange(
  project: Project,
  id: string,
  change: (valuation: Valuation) => Valuation,
): Project {
  const own = assetIn(project.assets, id)!;
  const before = resolvedOf(lineOf(project, own));
  const after = change(before);
  const params = METHOD_IDS.map((method) => [
    method,
    withDifferences(own.params[method], before.params[method], after.params[method]),
  ]);
  return {
    ...withChangedAssets(project, [id], () => ({
      ...withDifferences(own, before, after),
      asset: withDifferences(own.asset, before.asset, after.asset),
      params: Object.fromEntries(params) as MethodParams,
    })),
    ...Object.fromEntries(PROJECT_WIDE.map((key) => [key, after[key]])),
  };
}
