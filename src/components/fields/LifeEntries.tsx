import { useLocale } from '../../context/settings';
import { useValuationEditor } from '../../context/workspace';
import { withAsset } from '../../core/edits';
import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Valuation } from '../../core/valuation';
import { Pair } from '../layout';
import { FieldEntry } from './FieldEntry';
import { FoldedSources } from './FoldedSources';
import { LifeLookUp } from './LifeLookUp';
import { RemainingLifeEntry } from './RemainingLifeEntry';
import type { Form } from './useFields';

/** The useful life, which is typed, follows from the remaining life, or is looked up. */
export function LifeEntries({ form, valuation }: { form: Form; valuation: Valuation }) {
  const { t } = useLocale();
  const { editOwn } = useValuationEditor();
  return (
    <>
      <Pair least={120}>
        <FieldEntry {...form.wire(ASSET_FIELDS.usefulLifeYears)} />
        <RemainingLifeEntry valuation={valuation} />
      </Pair>
      <FoldedSources
        title={t('sourcesOf.life')}
        form={form}
        fields={[ASSET_FIELDS.usefulLifeSource]}
        beside={
          <LifeLookUp
            source={valuation.asset.usefulLifeSource}
            onChoose={({ years, source }) =>
              editOwn((open) => withAsset(open, { usefulLifeYears: years, usefulLifeSource: source }))
            }
          />
        }
      />
    </>
  );
}
