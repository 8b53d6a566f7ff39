import { useImperativeHandle, type Ref } from 'react';
import { RadioRows } from '../../components/fields/choices';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { ASSET_SHEET, MEMBER_SHEET } from '../../components/fields/forms';
import { FieldRemark } from '../../components/fields/Labelled';
import { useValuationFields, type Form } from '../../components/fields/useFields';
import { Columns, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useAssetLine, useOpenValuation, useOwningProject } from '../../context/workspace';
import { ASSET_FIELDS } from '../../core/fields/asset';
import { AgePanel } from './AgePanel';
import { DateAndCurrencyPanel } from './DateAndCurrencyPanel';
import { IdentificationPanel } from './IdentificationPanel';
import { CostPanel } from './member/CostPanel';
import { LineWorkingPanel } from './member/LineWorkingPanel';
import { MembershipPanel } from './member/MembershipPanel';
import { TermsPanel } from './member/TermsPanel';
import { PhotosPanel } from './PhotosPanel';
import { TechnicalPanel } from './TechnicalPanel';

interface AssetSheetProps {
  ref: Ref<Form>;
  recovered?: string[];
}

/** The cards of the asset sheet, alone or in a project, as one form. */
export function AssetSheet({ ref, recovered }: AssetSheetProps) {
  const { t } = useLocale();
  const valuation = useOpenValuation();
  const line = useAssetLine();
  const project = useOwningProject();
  const form = useValuationFields(valuation, project ? MEMBER_SHEET : ASSET_SHEET);
  useImperativeHandle(ref, () => form);
  const condition = form.wire(ASSET_FIELDS.condition);
  const identification = <IdentificationPanel form={form} />;
  // It goes to whichever column keeps the two level.
  const wear = (
    <>
      <AgePanel form={form} valuation={valuation} />
      <Panel
        icon="wrench-outline"
        title={t('field.condition')}
        aside={condition.value || condition.error ? undefined : t('beneath.missing')}
      >
        <FieldEntry {...condition} as={RadioRows} />
        <FieldRemark
          hint={condition.inherited?.isFollowed ? t('inherited.assumed') : undefined}
          error={condition.error}
        />
      </Panel>
    </>
  );

  return (
    <Columns
      first={
        <>
          {line && project && (
            <>
              <LineWorkingPanel line={line} />
              <MembershipPanel form={form} classes={project.classes} />
              <CostPanel form={form} valuation={valuation} />
            </>
          )}
          {identification}
          {!project && wear}
        </>
      }
      second={
        <>
          {project && wear}
          <PhotosPanel photos={valuation.photos} recovered={recovered} />
          <Panel icon="map-marker" title={t('asset.locationAndNotes')}>
            <FieldEntry {...form.wire(ASSET_FIELDS.location)} />
            <FieldEntry {...form.wire(ASSET_FIELDS.notes)} />
          </Panel>
          {project ? (
            <TermsPanel valuation={valuation} />
          ) : (
            <DateAndCurrencyPanel form={form} valuation={valuation} />
          )}
          <TechnicalPanel details={valuation.asset.details} type={valuation.asset.type} />
        </>
      }
    />
  );
}
