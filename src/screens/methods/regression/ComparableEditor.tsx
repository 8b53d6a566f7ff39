import { RowEditor, type RowEditing } from '../../../components/fields/ExpandingRow';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { useRecordFields } from '../../../components/fields/useFields';
import { Pair } from '../../../components/layout';
import { COMPARABLE_FIELDS, type Comparable } from '../../../core/fields/shared';

interface ComparableEditorProps extends RowEditing<Comparable> {
  /** The extra variable's name, while there is one. */
  extraName?: string;
}

export function ComparableEditor({
  row,
  isNew,
  onChange,
  valuation,
  extraName,
  ...buttons
}: ComparableEditorProps) {
  const form = useRecordFields(COMPARABLE_FIELDS, row, onChange, valuation);
  return (
    <RowEditor {...buttons}>
      <FieldEntry {...form.wire(COMPARABLE_FIELDS.price)} autoFocus={isNew} />
      <Pair least={130}>
        <FieldEntry {...form.wire(COMPARABLE_FIELDS.ageYears)} />
        <FieldEntry {...form.wire(COMPARABLE_FIELDS.usage)} />
      </Pair>
      {extraName !== undefined && <FieldEntry {...form.wire(COMPARABLE_FIELDS.extraVar)} label={extraName} />}
      <FieldEntry {...form.wire(COMPARABLE_FIELDS.description)} />
    </RowEditor>
  );
}
