import { NumberEntry } from '../../../components/fields/NumberEntry';
import { TextEntry } from '../../../components/fields/TextEntry';
import { useFields } from '../../../components/fields/useFields';
import { Pair } from '../../../components/layout/Columns';
import { useLocale } from '../../../context/settings';
import { comparableSchema } from '../../../core/schemas';
import type { Comparable } from '../../../core/valuation';
import { RowEditor, type RowEditing } from '../ExpandingRow';

interface ComparableEditorProps extends RowEditing<Comparable> {
  currency: string;
  unit: string;
  /** The extra variable's name, while there is one. */
  extraName?: string;
}

export function ComparableEditor({
  row,
  isNew,
  onChange,
  currency,
  unit,
  extraName,
  ...buttons
}: ComparableEditorProps) {
  const { t } = useLocale();
  const form = useFields({
    values: row,
    schema: comparableSchema,
    order: ['price', 'ageYears', 'usage', 'extraVar', 'description'],
    write: onChange,
  });
  return (
    <RowEditor {...buttons}>
      <NumberEntry {...form.figure('price')} isRequired currency={currency} autoFocus={isNew} />
      <Pair least={130}>
        <NumberEntry {...form.figure('ageYears')} isRequired unit={t('unit.years')} />
        <NumberEntry {...form.figure('usage')} isRequired unit={unit} />
      </Pair>
      {extraName !== undefined && <NumberEntry {...form.figure('extraVar')} label={extraName} />}
      <TextEntry {...form.text('description')} label={t('field.description')} />
    </RowEditor>
  );
}
