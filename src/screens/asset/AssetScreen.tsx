import { useRef, type RefObject } from 'react';
import { View } from 'react-native';
import { useToast } from '../../components/feedback/toasts';
import { useTask } from '../../components/feedback/useTask';
import type { Form } from '../../components/fields/useFields';
import { ActionButton, HomeButton, layouts, Shell } from '../../components/layout';
import { useStack, type RouteProps } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useOpenValuation, useValuationEditor, useWorkspace } from '../../context/workspace';
import { AssetSheet } from './AssetSheet';
import { ListButton } from './member/ListButton';
import { LiveLine } from './member/LiveLine';
import { MemberActions } from './member/MemberActions';

function SaveAndNext({ sheet }: { sheet: RefObject<Form | null> }) {
  const { t } = useLocale();
  const { editor } = useWorkspace();
  const { current } = useValuationEditor();
  const stack = useStack();
  const toast = useToast();
  const { runAs } = useTask();
  /** The draft is saved whatever the check finds. */
  const whenValid = (name: string, proceed: (wasSaved: boolean) => void) =>
    runAs(name, async () => {
      const [isValid, wasSaved] = await Promise.all([sheet.current?.validate(), editor.flush()]);
      // An earlier release completed valuations on fewer checks, and they can be read without an edit.
      if (isValid || current().status === 'complete') return proceed(wasSaved);
      toast(t('form.checkFields'));
    });
  return (
    <View style={layouts.wrap}>
      <ActionButton
        icon="content-save"
        label={t('action.save')}
        onPress={() => whenValid('save', (wasSaved) => wasSaved && toast(t('saving.saved')))}
      />
      <ActionButton
        filled
        icon="arrow-right"
        label={t('action.next')}
        onPress={() => whenValid('next', () => stack.navigate('Methods', { id: current().id }))}
      />
    </View>
  );
}

export function AssetScreen({ route }: RouteProps<'Asset'>) {
  const { t } = useLocale();
  const { title, projectId } = useOpenValuation();
  const sheet = useRef<Form>(null);
  return (
    <Shell
      title={t('asset.title')}
      subtitle={title}
      actions={projectId ? <ListButton projectId={projectId} /> : <HomeButton />}
      bar={
        projectId ? (
          <>
            <LiveLine />
            <MemberActions projectId={projectId} />
          </>
        ) : (
          <SaveAndNext sheet={sheet} />
        )
      }
    >
      <AssetSheet ref={sheet} recovered={route.params.recovered} />
    </Shell>
  );
}
