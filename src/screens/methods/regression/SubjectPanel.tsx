import { useUndoableEdit } from '../../../components/feedback/toasts';
import { NumberEntry } from '../../../components/fields/NumberEntry';
import { TextEntry } from '../../../components/fields/TextEntry';
import { useFields } from '../../../components/fields/useFields';
import { LinkButton } from '../../../components/layout/buttons';
import { Pair } from '../../../components/layout/Columns';
import { Panel } from '../../../components/layout/Panel';
import { useLocale } from '../../../context/settings';
import { useEdit } from '../../../context/workspace';
import { actualAge } from '../../../core/age';
import { withoutExtraVariable, withParams } from '../../../core/edits';
import { subjectSchema } from '../../../core/schemas';
import type { MethodParams, Valuation } from '../../../core/valuation';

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
  const write = (changes: Partial<MethodParams['regression']>) =>
    edit((open) => withParams(open, 'regression', changes));
  const form = useFields({
    values: own,
    schema: subjectSchema,
    order: ['subjectAgeYears', 'subjectUsage', 'extraVarName', 'subjectExtraVar'],
    write,
  });
  const age = actualAge(valuation);
  const hintFor = (isOwn: boolean) => t(isOwn ? 'regression.typedHere' : 'regression.fromAssetSheet');

  function removeExtra() {
    onWantExtra(false);
    editUndoably(t('regression.extraRemoved'), withoutExtraVariable);
  }

  return (
    <Panel icon="crosshairs-gps" title={t('regression.subject')}>
      <Pair least={130}>
        <NumberEntry
          {...form.figure('subjectAgeYears')}
          fallback={typeof age === 'number' ? age : null}
          unit={t('unit.years')}
          hint={hintFor(own.subjectAgeYears !== null)}
        />
        <NumberEntry
          {...form.figure('subjectUsage')}
          fallback={asset.usageValue}
          unit={t(`unit.${asset.usageUnit}`)}
          hint={hintFor(own.subjectUsage !== null)}
        />
      </Pair>
      {(own.subjectAgeYears ?? own.subjectUsage) !== null && (
        <LinkButton
          icon="restore"
          label={t('regression.followAsset')}
          onPress={() => write({ subjectAgeYears: null, subjectUsage: null })}
        />
      )}
      {hasExtra ? (
        <>
          <TextEntry
            {...form.text('extraVarName')}
            label={t('field.extraVarName')}
            placeholder={t('regression.extraExample')}
          />
          <NumberEntry {...form.figure('subjectExtraVar')} hint={t('regression.extraHint')} />
          <LinkButton icon="minus" colour="red" label={t('regression.removeExtra')} onPress={removeExtra} />
        </>
      ) : (
        <LinkButton icon="plus" label={t('regression.addExtra')} onPress={() => onWantExtra(true)} />
      )}
    </Panel>
  );
}
