import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import type { RowEditing } from '../../../components/fields/ExpandingRow';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { AppText, layouts } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { COMPARABLE_FIELDS, type Comparable } from '../../../core/fields/shared';
import { adjustmentGrid } from '../../../core/methods/comparison';
import { isReason } from '../../../core/reasons';
import type { Valuation } from '../../../core/valuation';
import { gridCautions } from '../../../locales/describeComparison';
import { ComparableEditor } from '../comparables/ComparableEditor';
import { ComparablesPanel, type ComparableLineProps } from '../comparables/ComparablesPanel';
import { DiscountPanel } from '../comparables/DiscountPanel';
import { Unfolding } from '../comparables/Unfolding';
import { GridLine } from './GridLine';

function gridOf(valuation: Valuation) {
  const grid = adjustmentGrid(valuation);
  return isReason(grid) ? null : grid;
}

function OfferEditor(editing: RowEditing<Comparable>) {
  const { t } = useLocale();
  const { adjustmentPercent, adjustmentReason } = editing.row;
  return (
    <ComparableEditor
      {...editing}
      beside="condition"
      labels={[t('comparison.itsAge'), t('comparison.itsCondition')]}
    >
      {(form) => (
        <Unfolding
          label={t('field.adjustmentPercent')}
          isFilled={adjustmentPercent !== null || adjustmentReason !== ''}
        >
          <FieldEntry
            {...form.wire(COMPARABLE_FIELDS.adjustmentPercent)}
            hint={t('comparison.adjustmentHint')}
          />
          <FieldEntry
            {...form.wire(COMPARABLE_FIELDS.adjustmentReason)}
            placeholder={t('comparison.reasonExample')}
          />
        </Unfolding>
      )}
    </ComparableEditor>
  );
}

function Offers({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const grid = gridOf(valuation);
  // Without what a keystroke in one row changes, so that no other is worded again.
  const commonToRows = { ...valuation, comparables: [], updatedAt: '' };
  // While one row is unfinished, the others still show their figures.
  const outcomeOf = ({ row, number }: ComparableLineProps) =>
    grid?.rows[number - 1] ?? gridOf({ ...valuation, comparables: [row] })?.rows[0];

  return (
    <ComparablesPanel
      method="comparison"
      valuation={valuation}
      headings={
        <View style={layouts.spread}>
          <AppText kind="label" colour="subtitle">
            {t('field.price')}
          </AppText>
          <AppText kind="label" colour="subtitle" style={layouts.trailing}>
            {t('comparison.adjusted')}
          </AppText>
        </View>
      }
      lineOf={(line) => <GridLine {...line} outcome={outcomeOf(line)} valuation={commonToRows} />}
      editorOf={(editing) => <OfferEditor {...editing} />}
    >
      {gridCautions(valuation, grid, locale).map((caution) => (
        <Notice key={caution} text={caution} />
      ))}
    </ComparablesPanel>
  );
}

/** The adjustment grid, whose rows open to be edited, and the asking discount. */
export function ComparisonInputs({ valuation }: { valuation: Valuation }) {
  // A keystroke elsewhere moves every row, so they follow once the field and the result have been drawn.
  const settled = useDeferredValue(valuation);
  return (
    <>
      <Offers valuation={settled.comparables === valuation.comparables ? settled : valuation} />
      <DiscountPanel valuation={valuation} startsOpen />
    </>
  );
}
