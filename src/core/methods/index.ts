import type { Values } from '../fields/field';
import { comparison } from './comparison';
import { directCost } from './directCost';
import { indexation } from './indexation';
import { regression } from './regression';
import { depreciatedReplacement } from './replacement';

/** In the order that screens and documents list them, and that settles the last tie of an average. */
export const METHODS = {
  regression,
  mex: depreciatedReplacement('mex'),
  ross: depreciatedReplacement('ross'),
  mars: depreciatedReplacement('mars'),
  helio: depreciatedReplacement('helio'),
  directCost,
  indexation,
  comparison,
};

export type MethodId = keyof typeof METHODS;

export const METHOD_IDS = Object.keys(METHODS) as MethodId[];

export type MethodParams = { [Id in MethodId]: Values<(typeof METHODS)[Id]['fields']> };
