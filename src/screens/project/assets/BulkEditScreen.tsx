import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useLeaveGuard } from '../../../components/feedback/useLeaveGuard';
import type { Form } from '../../../components/fields/useFields';
import { ActionButton, layouts, Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject } from '../../../context/workspace';
import { assetIn } from '../../../core/projects/assetList';
import { sharedDescription } from '../../../core/projects/assetQuery';
import { asksForChange, NO_BULK_EDIT, withBulkEdit } from '../../../core/projects/bulkEdit';
import { counted } from '../../../locales/names';
import { BulkEditForm } from './BulkEditForm';
import { useAssetsCommit } from './useAssetsCommit';

/** One form for many assets, written in one transaction. */
export function BulkEditScreen({
  route: {
    params: { assetIds },
  },
}: RouteProps<'BulkEdit'>) {
  const locale = useLocale();
  const { t } = locale;
  const project = useOpenProject();
  const { commit, dialog } = useAssetsCommit();
  const [edit, setEdit] = useState(NO_BULK_EDIT);
  const guard = useLeaveGuard(asksForChange(edit), 'assetList');
  const form = useRef<Pick<Form, 'validate'>>(null);
  const assets = useMemo(
    () => assetIds.flatMap((id) => assetIn(project.assets, id) ?? []),
    [assetIds, project.assets],
  );
  const many = counted(assets.length, locale);

  async function apply() {
    if (await form.current!.validate())
      commit({
        change: (open) => withBulkEdit(open, assetIds, edit),
        done: t('bulk.changed', many),
        onDone: guard.leave,
      });
  }

  return (
    <Shell
      title={t('bulk.title')}
      subtitle={[t('projects.assets', many), sharedDescription(assets)].filter(Boolean).join(' · ')}
      bar={
        <View style={layouts.wrap}>
          <ActionButton
            filled
            icon="check"
            label={t('bulk.apply', many)}
            disabled={!asksForChange(edit)}
            onPress={apply}
          />
        </View>
      }
    >
      <BulkEditForm
        ref={form}
        {...{ project, assets, edit }}
        onChange={(changes) => setEdit((last) => ({ ...last, ...changes }))}
      />
      {guard.question}
      {dialog}
    </Shell>
  );
}
