import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { Notice } from '../../../components/feedback/Notice';
import { useTask } from '../../../components/feedback/useTask';
import { layouts, TileButton } from '../../../components/layout';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useWorkspace } from '../../../context/workspace';
import type { TableSheet } from '../../../documents/tables/table';
import { describeError } from '../../../locales/describeError';
import { withPickedFile } from '../../../services/pickFile';

const loadReader = () => import('../../../documents/tables/readTableFile');

async function pastedSheets() {
  const text = await getStringAsync();
  return (await loadReader()).readPastedCells(text);
}

const pickedSheets = () => withPickedFile(async (source) => (await loadReader()).readTableFile(source));

export function TableSourceDialog({ onDismiss }: { onDismiss(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const id = useRouteId();
  const { editor } = useWorkspace();
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isBusy } = useTask((error) => setFailure(describeError(error, locale)));

  const preview = (read: () => Promise<TableSheet[] | null>) =>
    run(async () => {
      setFailure(null);
      await editor.flush();
      const sheets = await read();
      if (!sheets) return;
      onDismiss();
      stack.navigate('TablePreview', { id, sheets });
    });

  return (
    <Dialog title={t('table.title')} text={t('table.hint')} onDismiss={onDismiss}>
      <View style={layouts.wrap}>
        <TileButton
          icon="content-paste"
          label={t('table.paste')}
          disabled={isBusy}
          onPress={() => preview(pastedSheets)}
        />
        <TileButton
          icon="file-table-outline"
          label={t('table.file')}
          disabled={isBusy}
          onPress={() => preview(pickedSheets)}
        />
      </View>
      {failure ? <Notice tone="red" text={failure} /> : null}
    </Dialog>
  );
}
