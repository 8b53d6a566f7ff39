import { asset } from './asset';
import { common } from './common';
import { documents } from './documents';
import { library } from './library';
import { methods } from './methods';
import { problems } from './problems';
import { results } from './results';
import { settings } from './settings';
import { tables } from './tables';

export const es = {
  ...common,
  ...problems,
  ...library,
  ...asset,
  ...methods,
  ...tables,
  ...results,
  ...documents,
  ...settings,
};
