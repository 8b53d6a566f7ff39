import type { ComponentProps } from 'react';
import { useLocale } from '../../context/settings';
import type { FieldOf, Figure } from '../../core/fields/field';
import { optionHint, optionName } from '../../locales/describeField';
import { PickList } from './choices';
import { CurrencyEntry } from './CurrencyEntry';
import { DayEntry } from './DayEntry';
import { FlagEntry } from './FlagEntry';
import type { Labelling } from './Labelled';
import { NumberEntry } from './NumberEntry';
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

/** The control that a field's kind calls for, wired by its form. */
export function FieldEntry({ field, value, as: Choice = PickList, nameOf, ...props }: FieldEntryProps) {
  const locale = useLocale();
  const entry = { isRequired: field.isRequired, ...props };
  const canBeBlank = field.blank === null && !field.isRequired;
  switch (field.kind) {
    case 'figure':
      return <NumberEntry {...entry} field={field} value={value as Figure} />;
    case 'day':
      return (
        <DayEntry
          {...entry}
          value={value as string | null}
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
          value={value}
          options={canBeBlank ? [null, ...field.options] : field.options}
          nameOf={nameOf ?? ((option) => optionName(field as FieldOf<'choice'>, option, locale))}
          hintOf={(option) => optionHint(field, option, locale)}
        />
      );
    default:
      return <TextEntry {...entry} value={value as string} isLong={field.kind === 'longText'} />;
  }
}
