import { asset } from './asset';
import { common } from './common';
import { documents } from './documents';
import { library } from './library';
import { methods } from './methods';
import { photos } from './photos';
import { reasons } from './reasons';
import { refusals } from './refusals';
import { results } from './results';
import { settings } from './settings';
import { skips } from './skips';
import { tables } from './tables';
import { workbook } from './workbook';

export const en = {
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
};
