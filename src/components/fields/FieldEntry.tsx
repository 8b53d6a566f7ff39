import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import type { FieldOf, Figure } from '../../core/fields/field';
import type { Origin } from '../../core/projects/inheritance';
import { figureText, optionHint, optionName } from '../../locales/describeField';
import type { Locale } from '../../locales/locale';
import { layouts } from '../layout/layouts';
import { PickList } from './choices';
import { CurrencyEntry } from './CurrencyEntry';
import { DayEntry } from './DayEntry';
import { FlagEntry } from './FlagEntry';
import type { Labelling } from './Labelled';
import { NumberEntry } from './NumberEntry';
import { ResetLink } from './ResetLink';
import { TextEntry, type TextEntryProps } from './TextEntry';
import type { Form } from './useFields';

type FieldEntryProps = ReturnType<Form['wire']> &
  Partial<Labelling> &
  Pick<TextEntryProps, 'autoCapitalize' | 'autoFocus' | 'placeholder'> &
  Pick<ComponentProps<typeof NumberEntry>, 'fallback'> & {
    /** How a choice is offered, where not from a list in a dialog. */
    as?: typeof PickList;
    nameOf?(option: unknown): string;
  };

function Control({ field, value, inherited, as: Choice = PickList, nameOf, ...props }: FieldEntryProps) {
  const locale = useLocale();
  const entry = { isRequired: field.isRequired, ...props };
  const canBeBlank = field.blank === null && !field.isRequired && !field.usual && !inherited;
  switch (field.kind) {
    case 'figure':
      return <NumberEntry {...entry} field={field} value={value as Figure} />;
    case 'day':
      return (
        <DayEntry
          {...entry}
          value={value as string | null}
          isPartial={field.isPartial}
          onClear={canBeBlank ? () => entry.onChange(null) : undefined}
        />
      );
    case 'flag':
      return <FlagEntry {...entry} value={value as boolean | null} isQuestion={field.blank === null} />;
    case 'currency':
      return <CurrencyEntry {...entry} value={value as string} />;
    case 'choice':
      return (
        <Choice<unknown>
          {...entry}
          value={value ?? field.usual ?? null}
          options={canBeBlank ? [null, ...field.options] : field.options}
          nameOf={nameOf ?? ((option) => optionName(field as FieldOf<'choice'>, option, locale))}
          hintOf={(option) => optionHint(field, option, locale)}
        />
      );
    default:
      return <TextEntry {...entry} value={value as string} isLong={field.kind === 'longText'} />;
  }
}

/** An inherited choice shows as chosen. Anything typed stands greyed in an empty field, so that whatever is typed there is the asset's own. */
function asFollowed({ field, value, hint }: FieldEntryProps, from: Origin, locale: Locale) {
  const isFigure = field.kind === 'figure';
  return {
    hint: [locale.t(`inherited.from.${from}`), hint].filter(Boolean).join(' · '),
    ...(field.kind !== 'choice' && {
      value: isFigure ? null : '',
      placeholder: isFigure ? figureText(field, value as Figure, locale) : (value as string),
    }),
  };
}

/** The control that a field's kind calls for, wired by its form. */
export const FieldEntry = memo(function FieldEntry(props: FieldEntryProps) {
  const locale = useLocale();
  const { inherited } = props;
  return (
    <View style={layouts.tight}>
      <Control
        {...props}
        {...(inherited && { isRequired: false })}
        {...(inherited?.isFollowed && asFollowed(props, inherited.from, locale))}
      />
      {inherited && <ResetLink {...props} inherited={inherited} />}
    </View>
  );
});
