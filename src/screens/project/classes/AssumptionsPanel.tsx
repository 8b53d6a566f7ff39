import { FieldEntry } from '../../../components/fields/FieldEntry';
import { FoldedSources } from '../../../components/fields/FoldedSources';
import { LifeLookUp } from '../../../components/fields/LifeLookUp';
import { Pair, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { CURVES } from '../../../core/methods/curves';
import { CLASS_FIELDS, curveOfClass } from '../../../core/projects/project';
import { CurveEntries } from './CurveEntries';
import { SeriesEntry } from './SeriesEntry';
import { useClassFields, type ClassProps } from './useClassFields';

const { usefulLifeYears, salvagePercent, usefulLifeSource, depreciation, condition, indexSeriesId } =
  CLASS_FIELDS;
const FIELDS = { usefulLifeYears, salvagePercent, usefulLifeSource, depreciation, condition, indexSeriesId };

export function AssumptionsPanel(of: ClassProps) {
  const { t } = useLocale();
  const fields = useClassFields(of, FIELDS);
  const { form, change, hintFor } = fields;
  const curveId = curveOfClass(of.assetClass);
  const leavesNone = curveId !== null && CURVES[curveId].leavesNoSalvage;
  return (
    <Panel icon="timer-sand" title={t('assetClass.assumptions')}>
      <Pair least={120}>
        <FieldEntry {...form.wire(usefulLifeYears)} hint={hintFor('usefulLifeYears')} />
        <FieldEntry
          {...form.wire(salvagePercent)}
          hint={hintFor('salvagePercent', leavesNone && t('assetClass.noSalvage'))}
        />
      </Pair>
      <FoldedSources
        title={t('sourcesOf.life')}
        form={form}
        fields={[usefulLifeSource]}
        beside={
          <LifeLookUp
            source={of.assetClass.usefulLifeSource}
            onChoose={(life) => change({ usefulLifeYears: life.years, usefulLifeSource: life.source })}
          />
        }
      />
      <CurveEntries {...of} {...fields} />
      <FieldEntry {...form.wire(condition)} hint={hintFor('condition', t('assetClass.conditionHint'))} />
      <SeriesEntry {...of} {...fields} />
    </Panel>
  );
}
