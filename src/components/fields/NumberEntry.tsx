import isEqual from 'fast-deep-equal';
import { memo, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FIGURE_GROWTH, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { Figure, FigureRule } from '../../core/fields/field';
import { kindOf } from '../../core/fields/rules';
import { LIMITS } from '../../core/limits';
import { askAbout } from '../../locales/askAbout';
import { currencyTyped, otherCurrencyIn, readFigure } from '../../locales/readNumber';
import { AppText } from '../layout/AppText';
import { ChipButton } from '../layout/buttons';
import { layouts } from '../layout/layouts';
import { useScreenWidth } from '../layout/useScreenWidth';
import { CurrencyCell, FixedCurrencyCell } from './CurrencyCell';
import type { Labelling } from './Labelled';
import { selectAll } from './selectAll';
import { TextEntry, type EntryWiring } from './TextEntry';

interface NumberEntryProps extends Labelling, EntryWiring {
  field: FigureRule;
  value: Figure;
  onChange(figure: Figure): void;
  /** What a blank stands for, shown in its place. */
  fallback?: Figure;
  currency?: string;
  ownCurrency?: string;
  /** Given for an amount that may be in any currency. */
  onChangeAmount?(figure: Figure, currency: string): void;
  unit?: string;
  valuationYear?: number;
  autoFocus?: boolean;
}

/** The text in a focused field, with the figure that it stands for. */
interface Editing {
  text: string;
  figure: Figure;
  /** It returns when a sign is deleted, or was only the start of something longer. */
  currencyOnEntry?: string;
  isFresh?: boolean;
}

function keypadFor({ unit, min, above }: FigureRule) {
  if (unit === 'year') return 'number-pad';
  // iOS's decimal pad has no minus sign.
  return (min ?? above ?? -1) < 0
    ? Platform.OS === 'ios'
      ? 'numbers-and-punctuation'
      : 'numeric'
    : 'decimal-pad';
}

/** A number as people type it. It shows no grouping while focused, and the number as read once left. */
export const NumberEntry = memo(function NumberEntry({
  field,
  value,
  onChange,
  fallback = null,
  currency,
  ownCurrency,
  onChangeAmount,
  unit,
  valuationYear = 0,
  error,
  onLeave,
  ref,
  ...entry
}: NumberEntryProps) {
  const locale = useLocale();
  const { print, decimalSep } = locale;
  const { fitsTables } = useScreenWidth();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!);
  const [editing, setEditing] = useState<Editing | null>(null);

  // Dropping the grouping moves the caret, so a field is entered with its figure selected.
  useLayoutEffect(() => {
    if (editing?.isFresh && input.current) selectAll(input.current, editing.text.length);
  }, [editing]);

  const shown = value ?? fallback;
  const textOf = (show: typeof print.editable) =>
    typeof shown === 'number' ? show(shown, kindOf(field)) : (shown?.typed ?? '');
  const canChangeCurrency = currency !== undefined && onChangeAmount !== undefined;
  const question = askAbout(value, field, { valuationYear, currency, canChangeCurrency, unit }, locale);

  function take(text: string) {
    const currencyOnEntry = editing?.currencyOnEntry ?? currency;
    const typedIn = canChangeCurrency && currencyTyped(text, currencyOnEntry!);
    const figure = readFigure(text, field, decimalSep, typedIn || currency);
    setEditing({ text, figure, currencyOnEntry });
    if (typedIn) onChangeAmount(figure, typedIn);
    else onChange(figure);
  }

  const changeCurrency = useLatestCallback((chosen: string) => {
    // "¥500" waits as text until it is known whose sign that is.
    const waits = typeof value === 'object' && value && currency && otherCurrencyIn(value.typed, currency);
    setEditing(null);
    onChangeAmount?.(waits ? readFigure(value.typed, field, decimalSep, chosen) : value, chosen);
  });
  const picker = canChangeCurrency && (
    <CurrencyCell
      label={entry.label}
      currency={currency}
      ownCurrency={ownCurrency}
      isApart={!fitsTables}
      onChange={changeCurrency}
    />
  );

  return (
    <View style={layouts.tight}>
      <TextEntry
        {...entry}
        ref={input}
        error={question?.text ?? error}
        value={
          editing && isEqual(editing.figure, value)
            ? editing.text
            : textOf(editing ? print.editable : print.asRead)
        }
        limit={LIMITS.figureLength}
        maxFontSizeMultiplier={FIGURE_GROWTH}
        keyboardType={keypadFor(field)}
        // On Android a right-aligned single line keeps a drag from scrolling the page.
        multiline={Platform.OS === 'android'}
        style={[styles.figure, unit !== undefined && styles.beforeUnit]}
        before={fitsTables && (picker || (currency && <FixedCurrencyCell currency={currency} />))}
        after={
          unit ? (
            <AppText colour="secondary" style={styles.unit}>
              {unit}
            </AppText>
          ) : null
        }
        onEnter={() => setEditing({ text: textOf(print.editable), figure: value, isFresh: true })}
        onChange={(typed) => {
          // A key can land before the field has dropped its grouping, and "620,00" would then read as 620.
          const isEarly = typeof shown === 'number' && (!editing || editing.isFresh);
          take(
            isEarly && typed === textOf(print.asRead).slice(0, -1)
              ? textOf(print.editable).slice(0, -1)
              : typed,
          );
        }}
        onLeave={() => {
          setEditing(null);
          onLeave?.();
        }}
      />
      {!fitsTables && picker}
      {question && question.offers.length > 0 && (
        <View style={layouts.wrap}>
          {question.offers.map((offer) => (
            <ChipButton key={offer.label} label={offer.label} onPress={() => onChange(offer.value)} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  beforeUnit: { paddingRight: SPACE.xs },
  unit: { flexShrink: 0, paddingRight: SPACE.md },
});
