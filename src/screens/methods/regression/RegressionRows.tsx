import { memo, useDeferredValue } from 'react';
import { ExpandingRow } from '../../../components/fields/ExpandingRow';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, layouts } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { appraise } from '../../../core/appraise';
import { COMPARABLE_FIELDS } from '../../../core/fields/shared';
import { worstFitting } from '../../../core/statistics/inference';
import type { Valuation } from '../../../core/valuation';
import { ComparableEditor } from '../comparables/ComparableEditor';
import { ComparablesPanel, type ComparableLineProps } from '../comparables/ComparablesPanel';
import { FigureColumns, figuresOf, type ColumnNames } from '../FigureColumns';

const ComparableLine = memo(function ComparableLine({
  row,
  number,
  isOpen,
  fitsPoorly,
  onToggle,
  unit,
  extraName,
}: ComparableLineProps & ColumnNames & { fitsPoorly: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const sold = row.sold && t('comparison.sold');
  const words = [...figuresOf(row, extraName, locale), sold, fitsPoorly && t('regression.worstMark')].filter(
    Boolean,
  );
  const remark = [sold, row.description || row.source].filter(Boolean).join(' · ');
  return (
    <ExpandingRow
      number={number}
      label={`${t('regression.row', { row: String(number) })}: ${words.join('; ')}`}
      isOpen={isOpen}
      isMarked={fitsPoorly}
      onToggle={() => onToggle(row.id)}
    >
      <FigureColumns row={row} unit={unit} extraName={extraName} />
      {remark ? (
        <AppText kind="caption" colour="subtitle" numberOfLines={1} style={layouts.trailing}>
          {remark}
        </AppText>
      ) : null}
    </ExpandingRow>
  );
});

function worstFittingIds(valuation: Valuation) {
  const { regression } = appraise(valuation);
  const places = regression ? [...worstFitting(regression.statistics)] : [];
  return new Set(places.map((place) => valuation.comparables[place]!.id));
}

export function RegressionRows({ valuation, extraName }: { valuation: Valuation; extraName?: string }) {
  const { t } = useLocale();
  const worst = worstFittingIds(useDeferredValue(valuation));
  const names = { unit: t(`unit.${valuation.asset.usageUnit}`), extraName };

  return (
    <ComparablesPanel
      method="regression"
      valuation={valuation}
      headings={<FigureColumns {...names} />}
      lineOf={(line) => <ComparableLine {...line} {...names} fitsPoorly={worst.has(line.row.id)} />}
      editorOf={(editing) => (
        <ComparableEditor {...editing} beside="usage">
          {(form) =>
            extraName !== undefined && (
              <FieldEntry {...form.wire(COMPARABLE_FIELDS.extraVar)} label={extraName} />
            )
          }
        </ComparableEditor>
      )}
    >
      {worst.size > 0 && <FieldRemark hint={t('regression.worstHint')} />}
    </ComparablesPanel>
  );
}
