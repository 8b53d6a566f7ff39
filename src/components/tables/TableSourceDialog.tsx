import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Dialog } from '../feedback/Dialog';
import { DropTarget } from '../feedback/DropTarget';
import { Notice } from '../feedback/Notice';
import { useTask } from '../feedback/useTask';
import { layouts, TileButton } from '../layout';
import { useLocale } from '../../context/settings';
import { useWorkspace } from '../../context/workspace';
import type { CellGrid } from '../../documents/tables/grid/grid';
import { describeError } from '../../locales/describeError';
import { withPickedFile } from '../../services/pickFile';
import { gridsOfFile, pastedGrids } from './tableSources';

interface TableSourceDialogProps {
  title: string;
  /** What the table should hold. */
  text: string;
  onRead(grids: CellGrid[]): void;
  onDismiss(): void;
}

/** Takes a table from the clipboard or from a file, picked or dropped. */
export function TableSourceDialog({ title, text, onRead, onDismiss }: TableSourceDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const { editor } = useWorkspace();
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isBusy } = useTask((error) => setFailure(describeError(error, locale)));

  const preview = (read: () => Promise<CellGrid[] | null>) =>
    run(async () => {
      setFailure(null);
      await editor.flush();
      const grids = await read();
      if (!grids) return;
      onDismiss();
      onRead(grids);
    });

  return (
    <>
      <Dialog title={title} text={text} onDismiss={onDismiss}>
        <View style={layouts.wrap}>
          <TileButton
            icon="content-paste"
            label={t('table.paste')}
            disabled={isBusy}
            onPress={() => preview(pastedGrids)}
          />
          <TileButton
            icon="file-table-outline"
            label={t('table.file')}
            disabled={isBusy}
            onPress={() => preview(() => withPickedFile(gridsOfFile))}
          />
        </View>
        {isBusy && <ActivityIndicator aria-label={t('table.reading')} />}
        {failure ? <Notice tone="red" text={failure} /> : null}
      </Dialog>
      <DropTarget
        takes="table"
        onFault={setFailure}
        onFile={(source) => preview(() => gridsOfFile(source))}
      />
    </>
  );
}
