import { memo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { PALETTE, RADIUS } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { LIMITS } from '../../core/limits';
import { fieldStyles, Labelled, type Labelling } from './Labelled';

/** What a form gives each of its typed fields. */
export interface EntryWiring {
  ref?: Ref<TextInput>;
  error?: string;
  /** The return key: on to the next field. */
  onNext?(): void;
  onLeave?(): void;
}

export interface TextEntryProps
  extends
    Labelling,
    EntryWiring,
    Pick<
      TextInputProps,
      | 'autoCapitalize'
      | 'autoFocus'
      | 'keyboardType'
      | 'maxFontSizeMultiplier'
      | 'multiline'
      | 'placeholder'
      | 'style'
    > {
  value: string;
  onChange(text: string): void;
  onEnter?(): void;
  isLong?: boolean;
  limit?: number;
  before?: ReactNode;
  after?: ReactNode;
}

/** A bordered input. Text past its limit is refused with a message, never cut short in silence. */
export const TextEntry = memo(function TextEntry(props: TextEntryProps) {
  const {
    label,
    isRequired,
    hint,
    error,
    value,
    onChange,
    onNext,
    onEnter,
    onLeave,
    isLong,
    before,
    after,
    style,
    ...rest
  } = props;
  const { limit = isLong ? LIMITS.longTextLength : LIMITS.lineLength, ...input } = rest;
  const { t, print } = useLocale();
  const [isFocused, setFocused] = useState(false);
  const [wasTooLong, setTooLong] = useState(false);
  const fault = wasTooLong ? t('beneath.tooLong', { limit: print.money(limit) }) : error;
  const edge = fault === undefined ? isFocused && fieldStyles.focused : fieldStyles.invalid;

  return (
    <Labelled label={label} isRequired={isRequired} hint={hint} error={fault}>
      <View style={[styles.ring, isFocused && edge]}>
        <View style={[fieldStyles.box, edge]}>
          {before}
          <TextInput
            {...input}
            aria-label={isRequired ? t('form.required', { label }) : label}
            accessibilityHint={fault ?? hint}
            value={value}
            multiline={isLong || input.multiline}
            autoCorrect={Boolean(isLong)}
            autoComplete="off"
            disableFullscreenUI
            placeholderTextColor={PALETTE.secondary}
            returnKeyType={isLong ? 'default' : onNext ? 'next' : 'done'}
            inputAccessoryViewButtonLabel={t(onNext ? 'action.next' : 'action.done')}
            submitBehavior={isLong ? 'newline' : onNext ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={isLong ? undefined : onNext}
            onChangeText={(text) => {
              setTooLong(text.length > limit);
              if (text.length <= limit) onChange(text);
            }}
            onFocus={() => {
              setFocused(true);
              onEnter?.();
            }}
            onBlur={() => {
              setFocused(false);
              onLeave?.();
            }}
            style={[fieldStyles.input, isLong && styles.long, style]}
          />
          {after}
        </View>
      </View>
    </Labelled>
  );
});

const styles = StyleSheet.create({
  /** Doubles the border of the focused field. */
  ring: { margin: -1, borderWidth: 1, borderColor: 'transparent', borderRadius: RADIUS.card + 1 },
  long: { minHeight: 112, textAlignVertical: 'top' },
});
