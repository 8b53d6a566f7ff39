import { randomUUID } from 'expo-crypto';
import type { Moment } from '../core/lifecycle';
import { calendarDay } from '../locales/dates';

export const freshId = (): string => randomUUID();

export function presentMoment(): Moment {
  const date = new Date();
  return { instant: date.toISOString(), today: calendarDay(date) };
}
