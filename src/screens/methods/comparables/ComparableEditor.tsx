import type { ReactNode } from 'react';
import { RowEditor, type RowEditing } from '../../../components/fields/ExpandingRow';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { useRecordFields, type Form } from '../../../components/fields/useFields';
import { Pair } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { COMPARABLE_FIELDS, type Comparable } from '../../../core/fields/shared';
import { Unfolding } from './Unfolding';

const { description, source, date, ...figures } = COMPARABLE_FIELDS;
const IN_ORDER = { ...figures, description, source, date };

interface ComparableEditorProps extends RowEditing<Comparable> {
  /** What the method asks beside the age. */
  beside: 'usage' | 'condition';
  /** For those two, where the subject's stand on the same screen. */
  labels?: [age: string, beside: string];
  /** The method's other fields. */
  children(form: Form): ReactNode;
}

/** What both market methods ask of a comparable, around the fields of one of them. */
export function ComparableEditor({
  row,
  isNew,
  onChange,
  valuation,
  beside,
  labels,
  children,
  ...buttons
}: ComparableEditorProps) {
  const { t } = useLocale();
  const form = useRecordFields(IN_ORDER, row, onChange, valuation);
  return (
    <RowEditor {...buttons}>
      <FieldEntry {...form.wire(figures.price)} autoFocus={isNew} />
      <Pair least={130}>
        <FieldEntry {...form.wire(figures.ageYears)} {...(labels && { label: labels[0] })} />
        <FieldEntry {...form.wire(figures[beside])} {...(labels && { label: labels[1] })} />
      </Pair>
      <FieldEntry {...form.wire(figures.sold)} />
      {children(form)}
      <Unfolding label={t('comparison.origin')} isFilled={Boolean(row.description || row.source || row.date)}>
        <FieldEntry {...form.wire(description)} />
        <FieldEntry {...form.wire(source)} placeholder={t('comparison.sourceExample')} />
        <FieldEntry {...form.wire(date)} />
      </Unfolding>
    </RowEditor>
  );
}
