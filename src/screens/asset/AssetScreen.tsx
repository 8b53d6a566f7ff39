import { useRef } from 'react';
import { View } from 'react-native';
import { useToast } from '../../components/feedback/toasts';
import { useTask } from '../../components/feedback/useTask';
import { RadioRows } from '../../components/fields/choices';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { ASSET_SHEET } from '../../components/fields/forms';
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
import { useOpenValuation, useWorkspace } from '../../context/workspace';
import { ASSET_FIELDS } from '../../core/fields/asset';
import { AgePanel } from './AgePanel';
import { DateAndCurrencyPanel } from './DateAndCurrencyPanel';
import { IdentificationPanel } from './IdentificationPanel';
import { PhotosPanel } from './PhotosPanel';
import { TechnicalPanel } from './TechnicalPanel';

export function AssetScreen({ navigation, route: { params } }: RouteProps<'Asset'>) {
  const { t } = useLocale();
  const { editor } = useWorkspace();
  const valuation = useOpenValuation();
  const shell = useRef<ShellHandle>(null);
  const form = useValuationFields(valuation, ASSET_SHEET, { reveal: (view) => shell.current?.reveal(view) });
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

  return (
    <Shell
      ref={shell}
      title={t('asset.title')}
      subtitle={valuation.title}
      actions={<HomeButton />}
      bar={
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
      }
    >
      <Columns
        first={
          <>
            <IdentificationPanel form={form} />
            <AgePanel form={form} valuation={valuation} />
            <Panel
              icon="wrench-outline"
              title={t('field.condition')}
              aside={condition.value ? undefined : t('beneath.missing')}
            >
              <FieldEntry {...condition} as={RadioRows} />
              <FieldRemark error={condition.error} />
            </Panel>
          </>
        }
        second={
          <>
            <PhotosPanel photos={valuation.photos} recovered={params.recovered} />
            <Panel icon="map-marker" title={t('asset.locationAndNotes')}>
              <FieldEntry {...form.wire(ASSET_FIELDS.location)} />
              <FieldEntry {...form.wire(ASSET_FIELDS.notes)} />
            </Panel>
            <DateAndCurrencyPanel form={form} valuation={valuation} />
            <TechnicalPanel details={valuation.asset.details} type={valuation.asset.type} />
          </>
        }
      />
    </Shell>
  );
}
