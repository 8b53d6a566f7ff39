import { useRoute } from '@react-navigation/native';
import { useRouteId, useStack, type Routes } from '../../context/routes';
import type { Field } from '../../core/fields/field';
import { REMAINING_LIFE_FIELDS } from '../../core/fields/remainingLife';
import { METHODS, type MethodId } from '../../core/methods';
import type { Reason } from '../../core/reasons';
import { ASSET_SHEET, rateFormOf, SHARED_INPUTS } from './forms';

interface Place {
  /** The method that needs the field. */
  method?: MethodId;
  /** The comparable or cost line, counted from 1. */
  row?: number;
}

/**
 * Leads to a field. This only picks the screen and names the field in its route: there the panel or
 * row that holds it opens, and its form scrolls to it, shows its error and gives it the focus.
 */
export function useGoToField() {
  const stack = useStack();
  const id = useRouteId();
  const shown = (useRoute().params as Partial<Routes['Method']> | undefined)?.method;

  return ({ name: field, holder }: Field, { method: asking, row }: Place = {}): void => {
    const method = holder in METHODS ? (holder as MethodId) : asking;
    const isAmong = (fields: Field[]) => fields.some(({ name }) => name === field);
    if (isAmong(ASSET_SHEET) && !(method && isAmong(SHARED_INPUTS)))
      stack.navigate('Asset', { id, field }, { pop: true });
    else if (!method) stack.navigate('Results', { id, field }, { pop: true });
    else if (shown && shown !== method) stack.push('Method', { id, method, field, row });
    else stack.navigate('Method', { id, method, field, row });
  };
}

export function fieldThatSettles({ id, field, currency }: Reason): Field | undefined {
  if (id === 'boughtSpent') return REMAINING_LIFE_FIELDS.remainingLifeYears;
  return currency ? rateFormOf(currency).rate : field;
}

/** Leads to where a reason is settled: the field that it names, or else its method's screen or the list of them. */
export function useGoToCause() {
  const stack = useStack();
  const id = useRouteId();
  const goToField = useGoToField();

  return (reason: Reason | null, method?: MethodId): void => {
    const field = reason && fieldThatSettles(reason);
    if (field) goToField(field, { method, row: reason?.row });
    else if (method) stack.navigate('Method', { id, method });
    else stack.popTo('Methods', { id });
  };
}
