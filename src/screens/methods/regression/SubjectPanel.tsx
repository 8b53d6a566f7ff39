import { useUndoableEdit } from '../../../components/feedback/toasts';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { useValuationFields } from '../../../components/fields/useFields';
import { LinkButton, Pair, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { useEdit } from '../../../context/workspace';
import { actualAge } from '../../../core/age';
import { withoutExtraVariable, withParams } from '../../../core/edits';
import type { Figure } from '../../../core/fields/field';
import { REGRESSION_FIELDS } from '../../../core/methods/regression';
import type { Valuation } from '../../../core/valuation';

interface SubjectPanelProps {
  valuation: Valuation;
  hasExtra: boolean;
  onWantExtra(isWanted: boolean): void;
}

/** The asset's own figures, which follow the asset sheet unless others are typed here. */
export function SubjectPanel({ valuation, hasExtra, onWantExtra }: SubjectPanelProps) {
  const { t } = useLocale();
  const edit = useEdit();
  const editUndoably = useUndoableEdit();
  const { asset } = valuation;
  const own = valuation.params.regression;
  const form = useValuationFields(valuation, Object.values(REGRESSION_FIELDS));
  const age = actualAge(valuation);
  const hintFor = (typed: Figure, isOnSheet: boolean) =>
    typed !== null ? t('regression.typedHere') : isOnSheet ? t('regression.fromAssetSheet') : undefined;

  function removeExtra() {
    onWantExtra(false);
    editUndoably(t('regression.extraRemoved'), withoutExtraVariable);
  }

  return (
    <Panel icon="crosshairs-gps" title={t('regression.subject')}>
      <Pair least={130}>
        <FieldEntry
          {...form.wire(REGRESSION_FIELDS.subjectAgeYears)}
          fallback={typeof age === 'number' ? age : null}
          hint={hintFor(own.subjectAgeYears, typeof age === 'number')}
        />
        <FieldEntry
          {...form.wire(REGRESSION_FIELDS.subjectUsage)}
          fallback={asset.usageValue}
          hint={hintFor(own.subjectUsage, asset.usageValue !== null)}
        />
      </Pair>
      {(own.subjectAgeYears ?? own.subjectUsage) !== null && (
        <LinkButton
          icon="restore"
          label={t('regression.followAsset')}
          onPress={() =>
            edit((open) => withParams(open, 'regression', { subjectAgeYears: null, subjectUsage: null }))
          }
        />
      )}
      {hasExtra ? (
        <>
          <FieldEntry
            {...form.wire(REGRESSION_FIELDS.extraVarName)}
            placeholder={t('regression.extraExample')}
          />
          <FieldEntry {...form.wire(REGRESSION_FIELDS.subjectExtraVar)} hint={t('regression.extraHint')} />
          <LinkButton icon="minus" colour="red" label={t('regression.removeExtra')} onPress={removeExtra} />
        </>
      ) : (
        <LinkButton icon="plus" label={t('regression.addExtra')} onPress={() => onWantExtra(true)} />
      )}
    </Panel>
  );
}
