import { Segments } from '../../components/fields/choices';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { useValuationFields } from '../../components/fields/useFields';
import { FoldedPanel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { Field, FieldOf } from '../../core/fields/field';
import { valueIn } from '../../core/fields/valueIn';
import { evaluate } from '../../core/formulas/evaluate';
import { inputsInUse } from '../../core/formulas/working';
import { METHODS, type MethodId } from '../../core/methods';
import { CURVES, NAMESAKES } from '../../core/methods/curves';
import type { Method } from '../../core/methods/method';
import type { Valuation } from '../../core/valuation';
import { optionAsUsed, optionName } from '../../locales/describeField';

/** The choice between a method's standard formula and its published namesake, with the curve's own inputs. */
export function FormulaPanel({ method, valuation }: { method: MethodId; valuation: Valuation }) {
  const locale = useLocale();
  const { t, word } = locale;
  const { fields, depreciationIn }: Method = METHODS[method];
  const { curve, working } = depreciationIn!(valuation)!;
  const form = useValuationFields(valuation, Object.values(fields));
  const own = Object.values<Field>(CURVES[curve].fields);
  const namesake = word(`method.${NAMESAKES[method as keyof typeof NAMESAKES]}`);
  const versionName = (version: unknown) =>
    version === 'published' ? namesake : t('methods.standardFormula');

  function entryOf(field: Field) {
    const choice = field as FieldOf<'choice'>;
    const nameOf = (option: unknown) =>
      optionAsUsed(choice, option, working, locale) ?? optionName(choice, option, locale);
    const wiring = form.wire(field);
    const followed = inputsInUse(working, valuation).find((part) => part.field === field)?.otherwise;
    const figure = followed && evaluate(followed, valuation);
    const value = typeof figure === 'number' ? nameOf(figure) : undefined;
    // In a project a blank follows the class, so it cannot also follow the asset's condition or age.
    const whyNoBlank =
      value && wiring.inherited && t('inherited.cannotFollow', { blank: nameOf(null), value });
    return (
      <FieldEntry
        key={field.name}
        {...wiring}
        nameOf={nameOf}
        hint={wiring.value === null ? value : whyNoBlank}
      />
    );
  }

  return (
    <FoldedPanel
      icon="book-open-variant"
      title={t('field.formula')}
      aside={fields.formula && versionName(valueIn(valuation, fields.formula))}
      startsOpen={own.length > 0}
    >
      {fields.formula && (
        <FieldEntry
          {...form.wire(fields.formula)}
          as={Segments}
          label={t('methods.version')}
          nameOf={versionName}
          hint={t('methods.formulaHint', { name: namesake })}
        />
      )}
      {own.map(entryOf)}
    </FoldedPanel>
  );
}
