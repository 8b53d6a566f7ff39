import { useEffect, useEffectEvent } from 'react';
import { WaitingView } from '../../../components/feedback/StateView';
import { useTask } from '../../../components/feedback/useTask';
import { Shell } from '../../../components/layout';
import { useStack, type Routes } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useWorkspace } from '../../../context/workspace';

/** An asset that was opened alone, as when its photo is recovered at start, is opened again within its project. */
export function OpeningProject({ projectId, sheet }: { projectId: string; sheet: Routes['Asset'] }) {
  const { t } = useLocale();
  const { editor, projectKind } = useWorkspace();
  const stack = useStack();
  const { run } = useTask();
  const params = { id: projectId };

  const open = useEffectEvent(() =>
    run(async () => {
      if (await editor.open(projectKind, projectId))
        stack.reset({
          index: 3,
          routes: [
            { name: 'Library', key: stack.getState().routes[0]!.key },
            { name: 'Project', params },
            { name: 'ProjectAssets', params },
            { name: 'Asset', params: sheet },
          ],
        });
    }),
  );
  useEffect(() => open(), []);

  return (
    <Shell title={t('asset.title')}>
      <WaitingView label={t('app.loading')} />
    </Shell>
  );
}
