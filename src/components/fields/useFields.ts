import isEqual from 'fast-deep-equal';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { mixed, object } from 'yup';
import { useLocale } from '../../context/settings';
import { useAssetLine, useValuationEditor } from '../../context/workspace';
import { yearOf } from '../../core/days';
import { dependsOnResults, withField } from '../../core/edits';
import { ownCurrency, type Field, type Fields, type Figure } from '../../core/fields/field';
import { checkField } from '../../core/fields/rules';
import { valueIn } from '../../core/fields/valueIn';
import { surroundingsOf } from '../../core/lifecycle';
import { inheritanceOf, withoutOwn, type Inheritance } from '../../core/projects/inheritance';
import type { FieldReasonId } from '../../core/reasons';
import type { Valuation } from '../../core/valuation';
import { labelOf, unitOf } from '../../locales/describeField';
import { describeBeneath } from '../../locales/describeReason';
import { presentMoment } from '../../services/device';
import { useReveal } from '../layout/usePageScroll';
import { useArrival } from './useArrival';

type Entry = [field: Field, value: unknown];

interface FormOptions {
  /** In the order of the screen, which the return key follows. */
  fields: readonly Field[];
  /** From the open record, which stays the only copy. */
  read(field: Field): unknown;
  /** Writes straight through, as one change. */
  write(entries: Entry[]): void;
  /** What units, and rules that depend on other fields, are taken from. */
  valuation?: Valuation;
  /** For a field of a project's asset: what its blank stands for, and how to go back to that. */
  inheritance?: { of(field: Field): Inheritance | null; reset(field: Field): void };
  /** While the whole form is optional and empty, it asks for nothing. */
  isIdle?: boolean;
}

const isTyped = ({ kind }: Field) => kind === 'figure' || kind === 'line' || kind === 'longText';

/** The field beside an amount that says which currency it is in. */
const currencyBeside = (field: Field): Field | undefined =>
  field.kind === 'figure' && field.currencyKey
    ? { ...ownCurrency(field.name), name: field.name, holder: field.holder, key: field.currencyKey }
    : undefined;

/** Gives back a field's last object while its new one is equal, so that React Compiler skips the cards around it. */
function steadyByField() {
  const latest = new Map<Field, unknown>();
  return <Wiring>(field: Field, wiring: Wiring) => {
    if (!isEqual(latest.get(field), wiring)) latest.set(field, wiring);
    return latest.get(field) as Wiring;
  };
}

/**
 * Wires declared fields to their values, errors and return key. Formik validates and remembers what was
 * visited; it follows the values and never leads them, so a screen lower in the stack cannot save stale ones.
 */
function useFields({ fields, read, write, valuation, inheritance, isIdle }: FormOptions) {
  const locale = useLocale();
  const [views] = useState(() => new Map<Field, TextInput | View | null>());
  const reveal = useReveal();
  const byName = <Value>(valueOf: (field: Field) => Value) =>
    Object.fromEntries(fields.map((field) => [field.name, valueOf(field)]));
  const check = (field: Field) =>
    isIdle
      ? null
      : checkField(field, read(field), valuation && surroundingsOf(valuation, presentMoment().today));

  const values = byName(read);
  // A draft's bad figures show their errors on opening; its blanks wait to be visited.
  const [cameFilled] = useState(() => byName((field) => read(field) !== null && read(field) !== ''));
  const formik = useFormik<typeof values>({
    // Formik clones these at every render, so it is given the values once it is drawn.
    initialValues: {},
    validationSchema: () =>
      object(
        byName((field) =>
          mixed()
            .nullable()
            .test((_, { createError }) => !check(field) || createError({ message: check(field)! })),
        ),
      ),
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
  const { setValues, values: followed } = formik;
  const isTyping = useRef(false);
  const isVisited = (name: string) => formik.touched[name] ?? cameFilled[name];
  const showsError = Object.keys(formik.errors).some(isVisited);
  useEffect(() => {
    // Validating at each key would redraw the form twice more, for errors that are not shown yet.
    if ((showsError || !isTyping.current) && !isEqual(followed, values)) void setValues(values);
  });

  const change = useLatestCallback((field: Field, value: unknown, ...others: Entry[]) => {
    isTyping.current = isTyped(field);
    // "20" on the way to "2019" is no error yet.
    if (isTyping.current) void formik.setFieldTouched(field.name, false);
    write([[field, value], ...others]);
  });
  const changeAmount = useLatestCallback((field: Field, figure: Figure, currency: string) =>
    change(field, figure, [currencyBeside(field)!, currency === valuation?.currency ? null : currency]),
  );
  function currencyOf(amount: Field) {
    const beside = currencyBeside(amount);
    return (beside && (read(beside) as string | null)) ?? valuation?.currency;
  }
  const leave = useLatestCallback((field: Field) => {
    isTyping.current = false;
    void formik.setFieldTouched(field.name);
  });
  const typedAfter = (field: Field) => fields.slice(fields.indexOf(field) + 1).filter(isTyped);
  function focus(field: Field | undefined) {
    if (field && isTyped(field)) views.get(field)?.focus();
    else Keyboard.dismiss();
  }
  const focusAfter = useLatestCallback((field: Field) =>
    focus(typedAfter(field).find((later) => views.get(later))),
  );

  function show(field: Field) {
    leave(field);
    focus(field);
    reveal(views.get(field) ?? null);
  }
  useArrival(Object.keys(values), (name) => show(fields.find((field) => field.name === name)!));

  const reset = useLatestCallback((field: Field) => inheritance?.reset(field));
  const [steady] = useState(steadyByField);
  // Made once, so that typing in one field redraws no other.
  const [handlers] = useState(() =>
    byName((field) => ({
      ref: (view: TextInput | View | null) => void views.set(field, view),
      onChange: (value: unknown) => change(field, value),
      onChangeAmount:
        currencyBeside(field) &&
        ((figure: Figure, currency: string) => changeAmount(field, figure, currency)),
      onLeave: () => leave(field),
      onReset: () => reset(field),
      onNext: typedAfter(field).length > 0 ? () => focusAfter(field) : undefined,
    })),
  );

  return {
    /** What a `FieldEntry`, or a control of the screen's own, needs for one of the fields. */
    wire<Of extends Field>(field: Of) {
      // A day is picked whole, and another field can make it wrong, so its error waits for no visit.
      const id =
        (isVisited(field.name) || field.kind === 'day') && (formik.errors[field.name] as FieldReasonId);
      const { onChangeAmount, onReset, ...wiring } = handlers[field.name]!;
      const inherited = inheritance?.of(field);
      return steady(field, {
        ...wiring,
        ...(field.kind === 'figure' &&
          valuation && {
            currency: field.unit === 'money' ? currencyOf(field) : undefined,
            ownCurrency: valuation.currency,
            onChangeAmount,
            unit: unitOf(field, valuation, locale),
            valuationYear: yearOf(valuation.valuationDate),
          }),
        ...(inherited && { inherited: { ...inherited, reset: onReset } }),
        field,
        label: labelOf(field, locale),
        value: read(field) as Of['blank'],
        error: id ? describeBeneath(id, field, locale) : undefined,
      });
    },

    /** Shows every error and moves to the first field that has one. Says whether there is none. */
    async validate(): Promise<boolean> {
      void formik.setTouched(byName(() => true));
      await formik.validateForm(values);
      const refused = fields.find(check);
      if (refused) show(refused);
      return !refused;
    },
  };
}

export type Form = ReturnType<typeof useFields>;

/** A form over fields of the open valuation. For a project's asset it checks what applies, and writes its own. */
export function useValuationFields(
  valuation: Valuation,
  fields: readonly Field[],
  more?: Pick<FormOptions, 'isIdle'>,
) {
  const { edit, editOwn } = useValuationEditor();
  const line = useAssetLine();
  return useFields({
    ...more,
    fields,
    valuation,
    read: (field) => valueIn(valuation, field),
    write: (entries) =>
      (entries.some(([field]) => dependsOnResults(field)) ? edit : editOwn)((open) =>
        entries.reduce((edited, entry) => withField(edited, ...entry), open),
      ),
    ...(line && {
      inheritance: {
        of: (field) => inheritanceOf(line, field),
        reset: (field) => editOwn((own) => withoutOwn(own, field)),
      },
    }),
  });
}

/** A form over a flat record, such as a list's row or the settings. */
export const useRecordFields = <Row extends object>(
  fields: Fields,
  row: Row,
  onChange: (changes: Partial<Row>) => void,
  valuation?: Valuation,
) =>
  useFields({
    fields: Object.values(fields),
    valuation,
    read: ({ key }) => row[key as keyof Row],
    write: (entries) =>
      onChange(Object.fromEntries(entries.map(([{ key }, value]) => [key, value])) as Partial<Row>),
  });
