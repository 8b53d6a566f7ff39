import { asset } from './asset';
import { charts } from './charts';
import { common } from './common';
import { costs } from './costs';
import { documents } from './documents';
import { evidence } from './evidence';
import { indices } from './indices';
import { inheritance } from './inheritance';
import { library } from './library';
import { market } from './market';
import { methods } from './methods';
import { photos } from './photos';
import { projectAssets } from './projectAssets';
import { projectReport } from './projectReport';
import { projectScreens } from './projectScreens';
import { projectWorkbook } from './projectWorkbook';
import { projects } from './projects';
import { rates } from './rates';
import { reasons } from './reasons';
import { refusals } from './refusals';
import { register } from './register';
import { opening } from './opening';
import { merging } from './merging';
import { reconciliation } from './reconciliation';
import { corrections } from './corrections';
import { visit } from './visit';
import { results } from './results';
import { settings } from './settings';
import { skips } from './skips';
import { statements } from './statements';
import { tables } from './tables';
import { workbook } from './workbook';

export const es = {
  ...common,
  ...reasons,
  ...refusals,
  ...library,
  ...asset,
  ...photos,
  ...methods,
  ...tables,
  ...skips,
  ...results,
  ...documents,
  ...workbook,
  ...settings,
  ...charts,
  ...costs,
  ...evidence,
  ...market,
  ...rates,
  ...statements,
  ...projects,
  ...projectScreens,
  ...projectAssets,
  ...inheritance,
  ...register,
  ...opening,
  ...merging,
  ...reconciliation,
  ...corrections,
  ...visit,
  ...indices,
  ...projectReport,
  ...projectWorkbook,
};
