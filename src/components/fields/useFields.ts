import isEqual from 'fast-deep-equal';
import { useFormik, type FormikTouched } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { AnyObjectSchema } from 'yup';
import { useLocale } from '../../context/settings';
import type { FigureField } from '../../core/figures';
import { refusedFields, type FormFault } from '../../core/schemas';
import { describeFault } from '../../locales/describeReason';
import { useReveal, type Reveal } from '../layout/usePageScroll';
import { useArrival } from './useArrival';

interface FieldsOptions<Values> {
  /** From the open valuation, which stays the only copy. */
  values: Values;
  schema?: AnyObjectSchema;
  /** Writes a change straight through. */
  write(changes: Partial<Values>): void;
  /** The fields that the return key moves through. */
  order: (keyof Values & string)[];
  /** Scrolls to a field, for a form that is made above its screen's shell. */
  reveal?: Reveal;
}

/**
 * Wires fields to their values, errors and return key. Formik validates and remembers what was visited;
 * it follows the values and never leads them, so a screen lower in the stack cannot save stale ones.
 */
export function useFields<Values extends object>({
  values,
  schema,
  write,
  order,
  reveal,
}: FieldsOptions<Values>) {
  type Name = keyof Values & string;
  const locale = useLocale();
  const [inputs] = useState(() => new Map<Name, TextInput | null>());
  const [pickers] = useState(() => new Map<Name, View | null>());
  const revealInPage = useReveal();
  const touchedWhere = (test: (value: unknown) => boolean) =>
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, test(value)]),
    ) as FormikTouched<Values>;

  const formik = useFormik({
    initialValues: values,
    // A draft's bad figures show their errors on opening; its blanks wait to be visited.
    initialTouched: touchedWhere((value) => value !== null && value !== ''),
    validationSchema: schema,
    validateOnMount: true,
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
  const { setValues, values: followed } = formik;
  const isTyping = useRef(false);
  const showsError = Object.keys(formik.errors).some((name) => formik.touched[name as Name]);
  useEffect(() => {
    // Validating at each key would redraw the form twice more, for errors that are not shown yet.
    if ((showsError || !isTyping.current) && !isEqual(followed, values)) void setValues(values);
  });

  function errorOf(name: Name, isDue = Boolean(formik.touched[name])): string | undefined {
    const fault = isDue ? (formik.errors[name] as FormFault | undefined) : undefined;
    return fault && describeFault(fault, name, locale);
  }

  const change = useLatestCallback((name: Name, value: unknown, isTyped: boolean) => {
    // "20" on the way to "2019" is no error yet.
    if (isTyped) void formik.setFieldTouched(name, false);
    isTyping.current = isTyped;
    write({ [name]: value } as Partial<Values>);
  });
  const leave = useLatestCallback((name: Name) => {
    isTyping.current = false;
    void formik.setFieldTouched(name);
  });
  const focusAfter = useLatestCallback((name: Name) => {
    const next = order.slice(order.indexOf(name) + 1).find((later) => inputs.get(later));
    if (next) inputs.get(next)!.focus();
    else Keyboard.dismiss();
  });

  function show(name: Name) {
    const input = inputs.get(name);
    leave(name);
    if (input) input.focus();
    else Keyboard.dismiss();
    (reveal ?? revealInPage)(input ?? pickers.get(name) ?? null);
  }
  useArrival(Object.keys(values) as Name[], show);

  // Made once, so that typing in one field redraws no other.
  const [handlers] = useState(() => {
    const handlersOf = (name: Name) => ({
      ref: (input: TextInput | null) => void inputs.set(name, input),
      onChange: (value: unknown) => change(name, value, true),
      onLeave: () => leave(name),
      onNext: order.slice(0, -1).includes(name) ? () => focusAfter(name) : undefined,
    });
    return new Map((Object.keys(values) as Name[]).map((name) => [name, handlersOf(name)]));
  });

  const choice = <Field extends Name>(name: Field) => ({
    field: name,
    ref: (picker: View | null) => void pickers.set(name, picker),
    value: values[name],
    error: errorOf(name),
    onChange: (value: Values[Field]) => change(name, value, false),
  });
  const text = <Field extends Name>(name: Field) => ({ ...choice(name), ...handlers.get(name)! });

  return {
    choice,
    text,
    figure: <Field extends Name & FigureField>(name: Field) => text(name),
    /** A day is picked whole, and another field can make it wrong, so its error waits for no visit. */
    day: <Field extends Name>(name: Field) => ({ ...choice(name), error: errorOf(name, true) }),

    /** Shows every error and moves to the first field that has one. Gives the fields at fault. */
    async check(): Promise<Name[]> {
      void formik.setTouched(touchedWhere(() => true));
      await formik.validateForm(values);
      const faulty = (schema ? refusedFields(schema, values) : []) as Name[];
      if (faulty[0]) show(faulty[0]);
      return faulty;
    },
  };
}

export type Fields<Values extends object> = ReturnType<typeof useFields<Values>>;
