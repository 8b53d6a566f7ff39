import { readGrids } from '../../../../src/documents/tables/grid/readGrids';
import { readRegister } from '../../../../src/documents/tables/register/readRegister';
import { sourceOf } from '../../../support/cases';
import { CONTEXT } from '../reading';

/** A text's bars stand for tabs, and its first line break and its indentation are dropped. */
const asFile = (content) =>
  typeof content === 'string'
    ? content.replace(/^\n/, '').replace(/^ +/gm, '').replaceAll('|', '\t')
    : content;

export const read = async (content, choices = {}, context = {}) =>
  readRegister(await readGrids(sourceOf(asFile(content))), { ...CONTEXT, ...context }, choices);

/** The given values of each asset. A cost goes without its currency. */
export const valuesIn = ({ rows }, ...keys) =>
  rows.map(({ values }) =>
    keys.map((key) => (key === 'cost' ? values.cost?.[0] : values[key]) ?? '').join('|'),
  );
