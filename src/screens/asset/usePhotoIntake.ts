import { useEffect, useEffectEvent, useState } from 'react';
import { useTask } from '../../components/feedback/useTask';
import type { ValuationEditor } from '../../context/valuationEditor';
import { useWorkspace } from '../../context/workspace';
import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import type { WalkView } from '../../core/visit/walk';
import { choosePictures, storePicture, type PhotoSource } from '../../services/photos/capture';

/** How many pictures were picked together, and an error for each that was not added. */
export interface IntakeFailure {
  picked: number;
  errors: unknown[];
}

/** Brings pictures into a valuation, one at a time and up to the limit. One that fails does not stop the rest. */
export function usePhotoIntake(
  { current, edit }: Pick<ValuationEditor, 'current' | 'edit'>,
  recovered: string[] | undefined,
  walk?: WalkView,
) {
  const { library, editor } = useWorkspace();
  const [failure, setFailure] = useState<IntakeFailure | null>(null);
  const { run, isBusy } = useTask((error) => setFailure({ picked: 1, errors: [error] }));
  const room = () => LIMITS.photos - current().photos.length;

  async function addPicture(address: string) {
    if (room() === 0) throw new Refusal({ id: 'tooManyPhotos' });
    const photo = await storePicture(library, address);
    edit((open) => ({ ...open, photos: [...open.photos, photo] }));
    await editor.flush();
  }

  const addAll = (addresses: string[]) =>
    editor.holdOpen(async () => {
      const errors: unknown[] = [];
      for (const address of addresses) await addPicture(address).catch((error) => errors.push(error));
      if (errors.length > 0) setFailure({ picked: addresses.length, errors });
    });

  const addRecovered = useEffectEvent((addresses: string[]) =>
    run(() =>
      addresses.length > 0 ? addAll(addresses) : Promise.reject(new Refusal({ id: 'photoNotDelivered' })),
    ),
  );
  useEffect(() => {
    if (recovered) addRecovered(recovered);
  }, [recovered]);

  const addFrom = (source: PhotoSource) =>
    run(async () => {
      setFailure(null);
      // Android may kill the app behind the picker, so nothing unsaved goes there with it.
      if (await editor.flush()) await addAll(await choosePictures(source, current().id, room(), walk));
    });

  return { addFrom, isBusy, failure };
}
