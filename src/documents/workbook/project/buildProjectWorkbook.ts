import type { Project } from '../../../core/projects/project';
import { totalsOf } from '../../../core/projects/totals';
import type { Appraiser } from '../../../core/settings';
import { signerOf } from '../../../core/signer';
import { totalLabel } from '../../../locales/describeProject';
import type { Locale } from '../../../locales/locale';
import type { Checkpoint } from '../../exchange/format';
import { appraiserFacts } from '../../facts';
import { Grid, inputCell, textCell } from '../grid';
import { writeXlsx } from '../writeXlsx';

/** `device` is whoever signs on this device, whom a draft prints. */
export async function buildProjectWorkbook(
  project: Project,
  device: Appraiser,
  locale: Locale,
  checkpoint?: Checkpoint,
): Promise<Uint8Array> {
  const grid = new Grid(locale.t('workbook.summary'), [40, 30]);
  const totals = totalsOf(project);
  grid.add(textCell(totalLabel(totals, locale)), inputCell(totals.total, 'money'));
  for (const { label, text } of appraiserFacts({ appraiser: signerOf(project, device), locale }))
    grid.add(textCell(label), textCell(text));
  await checkpoint?.(1);
  return writeXlsx([grid]);
}
