import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { Prompt } from '../feedback/Prompt';
import { arrange } from '../layout/arrange';
import { Glyph } from '../layout/Glyph';
import { Touch } from '../layout/Touch';
import { Txt } from '../layout/Txt';
import { fieldLook, Labelled, type Labelling } from './Labelled';

interface ChoiceProps<Option> extends Labelling {
  options: readonly Option[];
  value: NoInfer<Option> | null;
  nameOf(option: Option): string;
  hintOf?(option: Option): string | undefined;
  onChange(option: NoInfer<Option>): void;
}

/** Every option on a row of its own. */
export function RadioRows<Option>({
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
      role="radiogroup"
      aria-label={label}
      style={[styles.group, error !== undefined && fieldLook.faulty]}
    >
      {options.map((option) => {
        const isOn = option === value;
        const hint = hintOf?.(option);
        return (
          <Touch
            key={String(option)}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(option)}
            style={[styles.radio, isOn && styles.chosen]}
          >
            <Glyph name={isOn ? 'radiobox-marked' : 'radiobox-blank'} colour={isOn ? 'blue' : 'secondary'} />
            <View style={arrange.fill}>
              <Txt kind="strong">{nameOf(option)}</Txt>
              {hint ? (
                <Txt kind="caption" colour="secondary">
                  {hint}
                </Txt>
              ) : null}
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

/** A field that opens its options in a dialog. */
export function PickList<Option>(props: ChoiceProps<Option>) {
  const { label, isRequired, hint, error, options, value, nameOf, onChange } = props;
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const isChosen = options.includes(value as Option);
  const name = isChosen ? nameOf(value as Option) : t('form.choose');
  return (
    <Labelled label={label} isRequired={isRequired} hint={hint} error={error}>
      <View style={[fieldLook.box, error !== undefined && fieldLook.faulty]}>
        <Touch
          aria-label={`${label}: ${name}`}
          aria-expanded={isOpen}
          style={fieldLook.opener}
          onPress={() => setOpen(true)}
        >
          <Txt kind="body" colour={isChosen ? 'text' : 'secondary'} numberOfLines={3} style={arrange.fill}>
            {name}
          </Txt>
          <Glyph name="menu-down" colour="secondary" />
        </Touch>
      </View>
      {isOpen && (
        <Prompt title={label} onDismiss={() => setOpen(false)}>
          <RadioRows
            {...props}
            error={undefined}
            onChange={(option) => {
              setOpen(false);
              onChange(option);
            }}
          />
        </Prompt>
      )}
    </Labelled>
  );
}

/** Two or three short options side by side. */
export function Segments<Option>({ label, hint, options, value, nameOf, onChange }: ChoiceProps<Option>) {
  return (
    <Labelled label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={[styles.group, styles.segments]}>
        {options.map((option) => {
          const isOn = option === value;
          return (
            <Touch
              key={String(option)}
              role="radio"
              aria-checked={isOn}
              onPress={() => onChange(option)}
              style={[styles.segment, { minWidth: `${98 / options.length}%` }, isOn && styles.segmentOn]}
            >
              <Txt kind="strong" colour={isOn ? 'blue' : 'text'} style={arrange.centred}>
                {nameOf(option)}
              </Txt>
            </Touch>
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
