import { StackActions, useRoute } from '@react-navigation/native';
import { useStack } from '../../context/routes';
import { useLocale } from '../../context/settings';
import type { ByteSource } from '../../documents/byteSource';
import { DropTarget } from '../feedback/DropTarget';
import { useLongJob } from '../feedback/useLongJob';
import { gridsOfFile } from './tableSources';

/** A table dropped on a preview opens in its place. That leaves the screen, so its guard asks about corrections. */
export function PreviewDrop() {
  const { t } = useLocale();
  const stack = useStack();
  const { name, params } = useRoute();
  const { withProgress, dialog } = useLongJob();

  async function preview(source: ByteSource) {
    const grids = await withProgress(t('table.reading'), t('opening.failed'), async (checkpoint) => {
      const read = await gridsOfFile(source, checkpoint);
      await checkpoint(1);
      return read;
    });
    if (grids && stack.isFocused()) stack.dispatch(StackActions.replace(name, { ...params, grids }));
  }

  return (
    <>
      <DropTarget takes="otherTable" onFile={preview} />
      {dialog}
    </>
  );
}
