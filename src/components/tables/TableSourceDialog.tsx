import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { useWorkspace } from '../../context/workspace';
import type { Checkpoint } from '../../core/checkpoint';
import type { CellGrid } from '../../documents/tables/grid/grid';
import { describeError } from '../../locales/describeError';
import { withPickedFile } from '../../services/pickFile';
import { pacedCheckpoint } from '../../services/transfer/pacing';
import { Dialog } from '../feedback/Dialog';
import { DropTarget } from '../feedback/DropTarget';
import { LabelledProgress } from '../feedback/LabelledProgress';
import { Notice } from '../feedback/Notice';
import { useTask } from '../feedback/useTask';
import { layouts, TileButton } from '../layout';
import { gridsOfFile, pastedGrids } from './tableSources';

interface TableSourceDialogProps {
  title: string;
  /** What the table should hold. */
  text: string;
  onRead(grids: CellGrid[]): void;
  onDismiss(): void;
}

const pickedGrids = (checkpoint: Checkpoint) =>
  withPickedFile(
    (source) => gridsOfFile(source, checkpoint),
    (copy) => copy(checkpoint),
  );

/** Takes a table from the clipboard or from a file, picked or dropped. Closing it stops the reading. */
export function TableSourceDialog({ title, text, onRead, onDismiss }: TableSourceDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const { editor } = useWorkspace();
  const [failure, setFailure] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);
  const { run, isBusy } = useTask((error) => setFailure(describeError(error, locale)));
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  const preview = (read: (checkpoint: Checkpoint) => Promise<CellGrid[] | null>) =>
    run(async () => {
      job.current = new AbortController();
      const { signal } = job.current;
      setFailure(null);
      setProgress(0);
      await editor.flush();
      const grids = await read(pacedCheckpoint(signal, setProgress));
      if (!grids || signal.aborted) return;
      onDismiss();
      onRead(grids);
    });

  return (
    <>
      <Dialog
        title={title}
        text={failure || isBusy ? undefined : text}
        isSticky={isBusy}
        onDismiss={onDismiss}
      >
        {failure ? <Notice tone="red" text={failure} /> : null}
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
            onPress={() => preview(pickedGrids)}
          />
        </View>
        {isBusy && <LabelledProgress label={t('table.reading')} progress={progress} />}
      </Dialog>
      <DropTarget
        takes="table"
        onFault={setFailure}
        onFile={(source) => preview((checkpoint) => gridsOfFile(source, checkpoint))}
      />
    </>
  );
}
