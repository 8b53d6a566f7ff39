import { useRef } from 'react';
import { View } from 'react-native';
import { useToast } from '../../components/feedback/toasts';
import { useTask } from '../../components/feedback/useTask';
import { RadioRows } from '../../components/fields/choices';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { ASSET_SHEET, MEMBER_SHEET } from '../../components/fields/forms';
import { FieldRemark } from '../../components/fields/Labelled';
import { useValuationFields } from '../../components/fields/useFields';
import {
  ActionButton,
  Columns,
  HomeButton,
  layouts,
  Panel,
  Shell,
  type ShellHandle,
} from '../../components/layout';
import type { RouteProps } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useAssetLine, useOpenValuation, useOwningProject, useWorkspace } from '../../context/workspace';
import { ASSET_FIELDS } from '../../core/fields/asset';
import { AgePanel } from './AgePanel';
import { DateAndCurrencyPanel } from './DateAndCurrencyPanel';
import { IdentificationPanel } from './IdentificationPanel';
import { CostPanel } from './member/CostPanel';
import { LineWorkingPanel } from './member/LineWorkingPanel';
import { ListButton } from './member/ListButton';
import { LiveLine } from './member/LiveLine';
import { MemberActions } from './member/MemberActions';
import { MembershipPanel } from './member/MembershipPanel';
import { TermsPanel } from './member/TermsPanel';
import { PhotosPanel } from './PhotosPanel';
import { TechnicalPanel } from './TechnicalPanel';

export function AssetScreen({ navigation, route: { params } }: RouteProps<'Asset'>) {
  const { t } = useLocale();
  const { editor } = useWorkspace();
  const valuation = useOpenValuation();
  const line = useAssetLine();
  const project = useOwningProject();
  const shell = useRef<ShellHandle>(null);
  const form = useValuationFields(valuation, project ? MEMBER_SHEET : ASSET_SHEET, {
    reveal: (view) => shell.current?.reveal(view),
  });
  const toast = useToast();
  const { run } = useTask();
  const condition = form.wire(ASSET_FIELDS.condition);

  /** The draft is saved whatever the check finds. */
  const whenValid = (proceed?: (wasSaved: boolean) => void) =>
    run(async () => {
      const [isValid, wasSaved] = await Promise.all([form.validate(), editor.flush()]);
      // An earlier release completed valuations on fewer checks, and they can be read without an edit.
      if (isValid || valuation.status === 'complete') return proceed?.(wasSaved);
      toast(t('form.checkFields'));
    });

  // It goes to whichever column keeps the two level.
  const wear = (
    <>
      <AgePanel form={form} valuation={valuation} />
      <Panel
        icon="wrench-outline"
        title={t('field.condition')}
        aside={condition.value ? undefined : t('beneath.missing')}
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
    <Shell
      ref={shell}
      title={t('asset.title')}
      subtitle={valuation.title}
      actions={project ? <ListButton projectId={project.id} /> : <HomeButton />}
      bar={
        line ? (
          <>
            <LiveLine line={line} />
            <MemberActions valuation={valuation} />
          </>
        ) : (
          <View style={layouts.wrap}>
            <ActionButton
              icon="content-save"
              label={t('action.save')}
              onPress={() => whenValid((wasSaved) => wasSaved && toast(t('saving.saved')))}
            />
            <ActionButton
              filled
              icon="arrow-right"
              label={t('action.next')}
              onPress={() => whenValid(() => navigation.navigate('Methods', { id: params.id }))}
            />
          </View>
        )
      }
    >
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
            <IdentificationPanel form={form} />
            {!project && wear}
          </>
        }
        second={
          <>
            {project && wear}
            <PhotosPanel photos={valuation.photos} recovered={params.recovered} />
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
    </Shell>
  );
}
