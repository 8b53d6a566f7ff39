import type { UsageUnit } from './fields/asset';

const KM_PER_MILE = 1.609344;

export const isDistance = (unit: UsageUnit | null): unit is 'km' | 'miles' =>
  unit === 'km' || unit === 'miles';

/** Miles as kilometres, or kilometres as miles, to the nearest whole one. */
export const convertedTo = (unit: 'km' | 'miles', distance: number): number =>
  Math.round(unit === 'km' ? distance * KM_PER_MILE : distance / KM_PER_MILE);
