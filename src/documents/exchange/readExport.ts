import type { Checkpoint } from '../../core/checkpoint';
import { canStayComplete } from '../../core/lifecycle';
import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import type { Settings } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import type { ByteSource } from '../byteSource';
import { FORMAT_VERSION, notAnExport } from './format';
import { isJpeg } from './pictures';
import { checkReference, readProjectSummary, type ProjectSummary } from './projectRecord';
import { readPhoto, readSettingsRecord, readValuation } from './readRecords';
import { openRecords, type RawRecord } from './sections';

const placeOf = ({ section, index }: RawRecord) => `${section}[${index}]`;

function valuationOf(raw: RawRecord): Valuation {
  const valuation = readValuation(raw.data, placeOf(raw), raw.formatVersion);
  // It is the project that completes, and an asset's own status says nothing.
  return valuation.status === 'draft' || valuation.projectId || canStayComplete(valuation)
    ? valuation
    : { ...valuation, status: 'draft' };
}

/** A project with those of its assets that one file holds. */
export interface ProjectPart {
  summary: ProjectSummary;
  assets: Valuation[];
}

export interface ExportReader {
  /**
   * Checks the whole file, and hands over each listed photo on the way, with the ids of them all.
   * Throws a `Refusal` at the first thing wrong, so what was handed over must be thrown away then.
   */
  check(
    takePhoto: (id: string, base64: string, listed: ReadonlySet<string>) => unknown,
    checkpoint?: Checkpoint,
  ): Promise<{ valuationCount: number; projectIds: string[]; settings?: Settings }>;
  /** The valuations of a checked file, projects' assets among them. */
  valuations(): AsyncGenerator<Valuation>;
  /** The single valuations of a checked file, and each project as soon as its last asset is read. */
  contents(afterValuation?: () => unknown): AsyncGenerator<Valuation | ProjectPart>;
}

/** `storedProject` finds the project of an asset whose file does not have it. */
export async function readExport(
  source: ByteSource,
  storedProject?: (id: string) => Promise<ProjectSummary | undefined>,
): Promise<ExportReader> {
  const records = await openRecords(source);
  const projects = new Map<string, { summary: ProjectSummary; count: number }>();
  let valuationCount = 0;
  /** By their places in the file. Up to one project's worth is kept, so that they are not read twice. */
  const checkedAssets = new Map<number, Valuation>();

  async function checkMembership(projectId: string, classId: string | null, place: string) {
    if (!projects.has(projectId)) {
      const summary = await storedProject?.(projectId);
      if (!summary) throw notAnExport('missingProject', place);
      projects.set(projectId, { summary, count: 0 });
    }
    const project = projects.get(projectId)!;
    checkReference(classId, project.summary.classes, `${place}.classId`);
    if (++project.count > LIMITS.assets) throw new Refusal({ id: 'tooManyAssets' });
  }

  async function* valuations() {
    if (checkedAssets.size === valuationCount) return yield* checkedAssets.values();
    for await (const raw of records()) {
      if (raw.section === 'photos') return;
      if (raw.section === 'valuations') yield checkedAssets.get(raw.index) ?? valuationOf(raw);
    }
  }

  return {
    valuations,

    async check(takePhoto, checkpoint) {
      const recordIds = new Set<string>();
      const listed = new Set<string>();
      const present = new Set<string>();
      let settings: Settings | undefined;
      const note = (ids: Set<string>, id: string) => {
        if (ids.has(id)) throw notAnExport('repeatedId', id);
        ids.add(id);
      };

      for await (const raw of records()) {
        if (raw.section === 'settings') {
          settings = readSettingsRecord(raw.data);
        } else if (raw.section === 'projects') {
          const summary = readProjectSummary(raw.data, placeOf(raw));
          note(recordIds, summary.id);
          projects.set(summary.id, { summary, count: 0 });
        } else if (raw.section === 'valuations') {
          const valuation = readValuation(raw.data, placeOf(raw), FORMAT_VERSION);
          const { id, photos, projectId, classId } = valuation;
          note(recordIds, id);
          valuationCount++;
          if (projectId) await checkMembership(projectId, classId, placeOf(raw));
          if (projectId && checkedAssets.size < LIMITS.assets) checkedAssets.set(raw.index, valuation);
          for (const photo of photos) note(listed, photo.id);
        } else {
          const { id, base64 } = readPhoto(raw.data, placeOf(raw));
          note(present, id);
          if (!isJpeg(base64)) throw notAnExport('notJpeg', id);
          if (listed.has(id)) await takePhoto(id, base64, listed);
        }
        await checkpoint?.(raw.progress);
      }
      for (const id of listed) if (!present.has(id)) throw notAnExport('missingPhoto', id);
      return { valuationCount, projectIds: [...projects.keys()], settings };
    },

    async *contents(afterValuation) {
      // A record whose assets are all in other parts comes in with those.
      for (const { summary, count } of projects.values())
        if (count === 0 && !summary.assetCount) yield { summary, assets: [] };
      const gathered = new Map<string, Valuation[]>();
      for await (const valuation of valuations()) {
        await afterValuation?.();
        const { projectId } = valuation;
        if (!projectId) yield valuation;
        else {
          const { summary, count } = projects.get(projectId)!;
          const assets = gathered.get(projectId) ?? [];
          gathered.set(projectId, assets);
          if (assets.push(valuation) < count) continue;
          gathered.delete(projectId);
          yield { summary, assets };
        }
      }
    },
  };
}
