import { inParts } from '../../../core/parts';
import { allAssets } from '../../../core/projects/assetList';
import { shortened } from '../../../core/text';
import type { AssetPhoto } from '../../../core/valuation';
import type { Locale } from '../../../locales/locale';
import { standingIn, taggedTitle, type ProjectSubject } from '../../projectFacts';
import { hint, html, jpegImage, type Content } from '../html';
import { section } from '../page';

const ABREAST = 3;
/** In characters. The schedule has the name in full. */
const LONGEST_NAME = 60;

export interface AnnexPhoto extends AssetPhoto {
  /** Its asset's line, or why it has none. */
  standing: string;
  name: string;
}

export type LoadedPhoto = AnnexPhoto & { base64: string };

/** The photos that the annex shows: in the schedule's order, and then those of assets outside it. */
export function annexPhotos(subject: ProjectSubject): AnnexPhoto[] {
  const { project, lines, locale } = subject;
  if (project.omittedAnnexes.includes('photos')) return [];
  const standing = standingIn(subject);
  return [...new Set([...lines.map(({ own }) => own), ...allAssets(project.assets)])].flatMap((asset) =>
    asset.photos.map((photo) => ({
      ...photo,
      standing: standing(asset),
      name: shortened(taggedTitle(asset, locale), LONGEST_NAME),
    })),
  );
}

/** A stretch of the annex. The first has its heading, and the last says how many photos were left out. */
export function photoAnnex(photos: LoadedPhoto[], { t }: Locale, { isFirst = true, leftOut = 0 }): Content {
  const figures = photos.map(
    ({ base64, standing, name, caption }) =>
      html`<figure>${jpegImage(base64, name)}<figcaption class="typed"><b>${standing}</b> · ${name}${caption.trim() && ` · ${caption}`}</figcaption></figure>`,
  );
  const blocks = [
    ...inParts(figures, ABREAST).map((row) => html`<div class="photos small whole">${row}</div>`),
    ...(leftOut ? [hint(t('transfer.photosLeftOut', { count: leftOut }))] : []),
  ];
  return isFirst && blocks.length > 0 ? section(t('projectReport.annex.photos'), blocks, true) : blocks;
}
