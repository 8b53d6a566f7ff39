import isEqual from 'fast-deep-equal';
import type { Checkpoint } from '../core/checkpoint';
import { asComplete, UNSIGNED } from '../core/lifecycle';
import { withHistory } from '../core/merging/history';
import { lineOf, resolvedOf } from '../core/projects/assetLine';
import { allAssets, assetIn, assetListOf, byPosition, changesSince } from '../core/projects/assetList';
import { canCompleteProject } from '../core/projects/completion';
import { withChangedAssets, withResolvedChange } from '../core/projects/edits';
import type { Project, ProjectRecord } from '../core/projects/project';
import { tallyInSteps } from '../core/projects/totals';
import { Refusal } from '../core/refusal';
import type { Appraiser } from '../core/settings';
import { fromRecord, toRecord, type ValuationRecord } from '../documents/exchange/record';
import { presentMoment } from '../services/device';
import { editStamp } from '../services/editStamp';
import type { Library } from '../services/library';
import { pacedCheckpoint, stageOf } from '../services/transfer/pacing';
import type { Editor, RecordKind } from './editor';
import { lastSeen } from './lastSeen';
import type { ValuationEditor } from './valuationEditor';

export type ProjectChange = (project: Project) => Project;

const READING_SHARE = 0.8;

export const projectKindOf = (library: Library): RecordKind<Project> => ({
  async load(id, checkpoint = pacedCheckpoint()) {
    const project = await library.getProject(id, stageOf(checkpoint, 0, READING_SHARE));
    if (!project) throw new Refusal({ id: 'valuationGone' });
    await tallyInSteps(project, stageOf(checkpoint, READING_SHARE, 1));
    return project;
  },
  save: library.saveProject,
  delete: library.deleteProject,
  aside: {
    key: 'peritia.unsavedProject',
    // Only the differences, since a whole project would not fit.
    write({ assets, ...record }, stored) {
      const { changed, removed } = changesSince(stored?.assets ?? assetListOf([]), assets);
      return JSON.stringify([record, changed.map(toRecord), removed.map(({ id }) => id)]);
    },
    async read(json) {
      const [record, changed, removed] = JSON.parse(json) as [ProjectRecord, ValuationRecord[], string[]];
      const stored = await library.getProject(record.id);
      const assets = new Map(
        [...(stored ? allAssets(stored.assets) : []), ...changed.map(fromRecord)].map((asset) => [
          asset.id,
          asset,
        ]),
      );
      for (const id of removed) assets.delete(id);
      return { stored, unsaved: { ...record, assets: assetListOf([...assets.values()].sort(byPosition)) } };
    },
  },
});

/** Any edit makes a draft. One that changes nothing is only looking. */
function edited(project: Project, change: ProjectChange): Project {
  const next = change(project);
  const { changed, removed } = changesSince(project.assets, next.assets);
  const isSame =
    removed.length === 0 &&
    changed.every((asset) => isEqual(asset, assetIn(project.assets, asset.id))) &&
    isEqual({ ...next, assets: null }, { ...project, assets: null });
  return isSame
    ? project
    : { ...withHistory(project, next, editStamp()), ...UNSIGNED, updatedAt: presentMoment().instant };
}

/** A view onto one open project. */
export function createProjectEditor(editor: Editor, kind: RecordKind<Project>, id: string) {
  const current = lastSeen(() => [editor.current(kind)].find((open) => open?.id === id));
  const replace = (next: Project) => void (next !== current() && editor.replace(kind, next));
  return {
    current,
    edit: (change: ProjectChange) => replace(edited(current(), change)),

    /** An edit of many assets: written in one transaction, with progress, before it shows. Gives its Undo. */
    commit: (change: ProjectChange, checkpoint: Checkpoint) =>
      editor.commit(kind, (project) => edited(project, change), checkpoint),

    /** Marks the project complete if it can be, under this device's signer, and saves. */
    complete(device: Appraiser) {
      const project = current();
      const { today } = presentMoment();
      if (project.status === 'draft' && canCompleteProject(project, today))
        replace(asComplete(project, device, today));
      return editor.flush();
    },

    sign: (signer: Appraiser) => replace({ ...current(), signer, updatedAt: presentMoment().instant }),
  };
}

/** One asset of the open project, as the valuation screens take it: with all that it inherits. */
export function createAssetEditor(
  project: ReturnType<typeof createProjectEditor>,
  id: string,
  flush: Editor['flush'],
): ValuationEditor {
  const own = lastSeen(() => assetIn(project.current().assets, id));
  const line = () => lineOf(project.current(), own());
  const current = () => resolvedOf(line());
  return {
    current,
    own,
    line,
    project: project.current,
    edit(change) {
      const next = change(current());
      if (!isEqual(next, current())) project.edit((open) => withResolvedChange(open, id, () => next));
    },
    editOwn: (change) => project.edit((open) => withChangedAssets(open, [id], change)),
    // It is the project that completes and is signed.
    complete: flush,
    sign: project.sign,
  };
}
