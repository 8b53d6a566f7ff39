import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { Dialog } from '../feedback/Dialog';
import { layouts } from '../layout/layouts';
import { Icon } from '../layout/Icon';
import { Touchable } from '../layout/Touchable';
import { AppText } from '../layout/AppText';
import { fieldStyles, Labelled, type Labelling } from './Labelled';

export interface PickerLabelling extends Labelling {
  /** The field's box, for its form to scroll to. */
  ref?: Ref<View>;
}

interface ChoiceProps<Option> extends PickerLabelling {
  options: readonly Option[];
  value: NoInfer<Option> | null;
  nameOf(option: Option): string;
  hintOf?(option: Option): string | undefined;
  onChange(option: NoInfer<Option>): void;
}

export function RadioRow({
  name,
  hint,
  isOn,
  onPress,
}: {
  name: string;
  hint?: string;
  isOn: boolean;
  onPress(): void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.radio, isOn && styles.chosen]}
    >
      <Icon name={isOn ? 'radiobox-marked' : 'radiobox-blank'} colour={isOn ? 'blue' : 'secondary'} />
      <View style={layouts.fill}>
        <AppText kind="strong">{name}</AppText>
        {hint ? (
          <AppText kind="caption" colour="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Every option on a row of its own. */
export function RadioRows<Option>({
  ref,
  label,
  error,
  options,
  value,
  nameOf,
  hintOf,
  onChange,
}: ChoiceProps<Option>) {
  return (
    <View
      ref={ref}
      role="radiogroup"
      aria-label={label}
      style={[styles.group, error !== undefined && fieldStyles.invalid]}
    >
      {options.map((option) => (
        <RadioRow
          key={String(option)}
          name={nameOf(option)}
          hint={hintOf?.(option)}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

interface PickerFieldProps extends PickerLabelling {
  /** The choice in words, or nothing while there is none. */
  chosen: string;
  /** The dialog, drawn while it is open. */
  children(close: () => void): ReactNode;
}

/** A field that shows a choice, and opens a dialog to change it. */
export function PickerField({ ref, label, isRequired, hint, error, chosen, children }: PickerFieldProps) {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const name = chosen || t('form.choose');
  return (
    <Labelled label={label} isRequired={isRequired} hint={hint} error={error}>
      <View ref={ref} style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${label}: ${name}`}
          aria-expanded={isOpen}
          style={fieldStyles.opener}
          onPress={() => setOpen(true)}
        >
          <AppText kind="body" colour={chosen ? 'text' : 'secondary'} numberOfLines={3} style={layouts.fill}>
            {name}
          </AppText>
          <Icon name="menu-down" colour="secondary" />
        </Touchable>
      </View>
      {isOpen && children(() => setOpen(false))}
    </Labelled>
  );
}

/** A field that opens its options in a dialog. */
export function PickList<Option>(props: ChoiceProps<Option>) {
  const { label, options, value, nameOf, hintOf, onChange } = props;
  return (
    <PickerField {...props} chosen={options.includes(value as Option) ? nameOf(value as Option) : ''}>
      {(close) => (
        <Dialog title={label} onDismiss={close}>
          <RadioRows
            {...{ label, options, value, nameOf, hintOf }}
            onChange={(option) => {
              close();
              onChange(option);
            }}
          />
        </Dialog>
      )}
    </PickerField>
  );
}

/** Two or three short options side by side. */
export function Segments<Option>({
  ref,
  label,
  hint,
  error,
  options,
  value,
  nameOf,
  onChange,
}: ChoiceProps<Option>) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View
        ref={ref}
        role="radiogroup"
        aria-label={label}
        style={[styles.group, styles.segments, error !== undefined && fieldStyles.invalid]}
      >
        {options.map((option) => {
          const isOn = option === value;
          return (
            <Touchable
              key={String(option)}
              role="radio"
              aria-checked={isOn}
              onPress={() => onChange(option)}
              style={[styles.segment, { minWidth: `${98 / options.length}%` }, isOn && styles.segmentOn]}
            >
              <AppText kind="strong" colour={isOn ? 'blue' : 'text'} style={layouts.centred}>
                {nameOf(option)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderWidth: 1, borderColor: PALETTE.fieldBorder, borderRadius: RADIUS.card },
  radio: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  chosen: { backgroundColor: PALETTE.chosen },
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: PALETTE.fieldBorder },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: SPACE.xs,
    backgroundColor: PALETTE.surface,
  },
  segmentOn: { backgroundColor: PALETTE.blueTint },
});
