import { useRef } from 'react';
import { View } from 'react-native';
import { useToast } from '../../components/feedback/toasts';
import { useTask } from '../../components/feedback/useTask';
import { RadioRows } from '../../components/fields/choices';
import { FieldRemark } from '../../components/fields/Labelled';
import { TextEntry } from '../../components/fields/TextEntry';
import { layouts } from '../../components/layout/layouts';
import { ActionButton } from '../../components/layout/buttons';
import { Columns } from '../../components/layout/Columns';
import { Panel } from '../../components/layout/Panel';
import { Shell, type ShellHandle } from '../../components/layout/Shell';
import { HomeButton } from '../../components/layout/TopBar';
import { useLocale } from '../../context/settings';
import type { RouteProps } from '../../context/routes';
import { useOpenValuation, useWorkspace } from '../../context/workspace';
import { CONDITIONS } from '../../core/choices';
import { conditionName } from '../../locales/names';
import { AgePanel } from './AgePanel';
import { DateAndCurrencyPanel } from './DateAndCurrencyPanel';
import { IdentificationPanel } from './IdentificationPanel';
import { PhotosPanel } from './PhotosPanel';
import { TechnicalPanel } from './TechnicalPanel';
import { useAssetForm } from './useAssetForm';

export function AssetScreen({ navigation, route: { params } }: RouteProps<'Asset'>) {
  const locale = useLocale();
  const { t } = locale;
  const { editor } = useWorkspace();
  const valuation = useOpenValuation();
  const shell = useRef<ShellHandle>(null);
  const form = useAssetForm(valuation, (view) => shell.current?.reveal(view));
  const toast = useToast();
  const { run } = useTask();
  const condition = form.choice('condition');

  /** The draft is saved whatever the check finds. */
  const whenValid = (proceed?: (wasSaved: boolean) => void) =>
    run(async () => {
      const [faulty, wasSaved] = await Promise.all([form.check(), editor.flush()]);
      // An earlier release completed valuations on fewer checks, and they can be read without an edit.
      if (faulty.length === 0 || valuation.status === 'complete') return proceed?.(wasSaved);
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
              aside={condition.value ? undefined : t('fault.missing')}
            >
              <RadioRows
                {...condition}
                label={t('field.condition')}
                options={CONDITIONS}
                nameOf={(grade) => conditionName(grade, locale)}
                hintOf={(grade) => t(`conditionHint.${grade}`)}
              />
              <FieldRemark error={condition.error} />
            </Panel>
          </>
        }
        second={
          <>
            <PhotosPanel photos={valuation.photos} recovered={params.recovered} />
            <Panel icon="map-marker" title={t('asset.locationAndNotes')}>
              <TextEntry {...form.text('location')} label={t('field.location')} />
              <TextEntry {...form.text('notes')} label={t('field.notes')} isLong />
            </Panel>
            <DateAndCurrencyPanel form={form} />
            <TechnicalPanel details={valuation.asset.details} type={valuation.asset.type} />
          </>
        }
      />
    </Shell>
  );
}
