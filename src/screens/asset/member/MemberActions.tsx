import { useFocusEffect } from '@react-navigation/native';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ActionButton, layouts } from '../../../components/layout';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useValuationEditor } from '../../../context/workspace';
import { assetIn } from '../../../core/projects/assetList';
import { useBackToList } from './useBackToList';

/** Nothing holds an asset back: what it lacks shows in its line, and waits in the project's list. */
export function MemberActions({ projectId }: { projectId: string }) {
  const { t } = useLocale();
  const stack = useStack();
  const id = useRouteId();
  const backToList = useBackToList(projectId);
  const { project } = useValuationEditor();
  // A remedy leads to the project's screens, where the asset may have been deleted.
  const leaveIfGone = useLatestCallback(() => void (assetIn(project()!.assets, id) ?? backToList()));
  useFocusEffect(leaveIfGone);
  return (
    <View style={layouts.wrap}>
      <ActionButton
        icon="format-list-checks"
        label={t('methods.title')}
        onPress={() => stack.navigate('Methods', { id }, { pop: true })}
      />
      <ActionButton filled icon="check" label={t('action.done')} onPress={backToList} />
    </View>
  );
}
