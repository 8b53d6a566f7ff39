import { ASSET_FIELDS } from '../fields/asset';
import type { Values } from '../fields/field';
import type { Moment } from '../lifecycle';
import { blankAsset, withNewAssets } from '../projects/edits';
import { withEntered } from '../projects/entries';
import type { Project } from '../projects/project';
import { VALUATION_FIELDS } from '../valuation';

const { title, classId, quantity } = VALUATION_FIELDS;

export const EXTRA_FIELDS = { title, classId, location: ASSET_FIELDS.location, quantity };

export type ExtraEntry = Values<typeof EXTRA_FIELDS>;

/** With an asset that was seen today and that the register lacks. */
export const withExtraAsset = (project: Project, id: string, entry: ExtraEntry, now: Moment): Project =>
  withNewAssets(project, [
    {
      ...withEntered(blankAsset(id, now, project), EXTRA_FIELDS, entry),
      inRegister: false,
      sighting: 'found',
      inspectionDate: now.today,
    },
  ]);
