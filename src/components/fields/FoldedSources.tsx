import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { Field } from '../../core/fields/field';
import { fieldText } from '../../locales/describeField';
import { AppText, Icon, layouts, Touchable } from '../layout';
import { FieldEntry } from './FieldEntry';
import { FieldRemark } from './Labelled';
import type { Form } from './useFields';

interface FoldedSourcesProps {
  title: string;
  form: Form;
  fields: Field[];
  /** Shares the line that unfolds them. */
  beside?: ReactNode;
}

/** Where a figure came from, and when: folded within its card, with what was entered beneath. */
export function FoldedSources({ title, form, fields, beside }: FoldedSourcesProps) {
  const locale = useLocale();
  const [isOpen, setOpen] = useState(false);
  const entered = fields.map((field) => fieldText(field, form.wire(field).value, undefined, locale));
  return (
    // The line's touch target already keeps it clear of the figure above.
    <View style={{ marginTop: -SPACE.sm }}>
      <View style={layouts.spread}>
        {beside}
        <Touchable
          aria-label={title}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={[layouts.row, layouts.tight, { maxWidth: '100%' }]}
        >
          <AppText kind="strong" colour="blue">
            {title}
          </AppText>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="title" />
        </Touchable>
      </View>
      {isOpen ? (
        <View style={layouts.stack}>
          {fields.map((field) => (
            <FieldEntry key={field.name} {...form.wire(field)} />
          ))}
        </View>
      ) : (
        <FieldRemark hint={entered.filter(Boolean).join(' · ')} />
      )}
    </View>
  );
}
