import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import type { AssetPhoto } from '../../core/valuation';
import type { WalkView } from '../../core/visit/walk';
import { freshId } from '../device';
import { needingRoom } from '../fullDisk';
import type { Library } from '../library';
import { encodeJpeg } from './encode';
import { openGallery } from './gallery';
import { cameraLeftovers, discardTemporary, photoFiles } from './photoFiles';

/** Says whose pictures are awaited while a picker is open, since Android may kill the app behind it. */
const AWAITING_PHOTOS = 'peritia.awaitingPhotos';

export type PhotoSource = 'camera' | 'gallery';

interface OpenPicker {
  valuationId: string;
  source: PhotoSource;
  since: number;
  /** What the site visit listed, if the picker was opened there. */
  walk?: WalkView;
}

async function launch(source: PhotoSource, room: number) {
  if (source === 'gallery')
    return openGallery({ allowsMultipleSelection: room > 1, selectionLimit: room, orderedSelection: true });
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Refusal({ id: 'photoPermission' });
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
}

/** The addresses of the pictures that the user takes or picks. Browsers may give more than there is room for. */
export async function choosePictures(
  source: PhotoSource,
  valuationId: string,
  room: number,
  walk?: WalkView,
): Promise<string[]> {
  await needingRoom(() =>
    AsyncStorage.setItem(
      AWAITING_PHOTOS,
      JSON.stringify({ valuationId, source, since: Date.now(), walk } satisfies OpenPicker),
    ),
  );
  try {
    const { assets } = await needingRoom(() => launch(source, room));
    return assets?.map(({ uri }) => uri) ?? [];
  } catch (error) {
    // Up to Android 9, the camera also asks for storage once it is launched.
    throw /PERMISSION/.test((error as { code?: string }).code ?? '')
      ? new Refusal({ id: 'photoPermission' })
      : error;
  } finally {
    AsyncStorage.removeItem(AWAITING_PHOTOS).catch(() => undefined);
  }
}

/**
 * Pictures that were taken or picked while Android had killed the app, and whose they are. After the
 * camera, an empty list means that the photo may be lost.
 */
export async function recoverPictures(): Promise<{
  valuationId: string;
  walk?: WalkView;
  addresses: string[];
} | null> {
  const awaited = await AsyncStorage.getItem(AWAITING_PHOTOS);
  if (!awaited) return null;
  const { valuationId, source, since, walk } = JSON.parse(awaited) as OpenPicker;
  const pending = await ImagePicker.getPendingResultAsync();
  await AsyncStorage.removeItem(AWAITING_PHOTOS);
  const assets = pending && 'assets' in pending && pending.assets;
  if (assets) return { valuationId, walk, addresses: assets.map(({ uri }) => uri) };
  // The picker has no pending result when the whole process died, but the camera still wrote its file.
  return source === 'camera' ? { valuationId, walk, addresses: await cameraLeftovers(since) } : null;
}

/** Re-encodes a picture into app storage. Its file is a stray until a valuation is saved with the photo. */
export async function storePicture(library: Library, address: string): Promise<AssetPhoto> {
  try {
    const base64 = await encodeJpeg(address, LIMITS.photoEdgePixels);
    const localUri = await library.withNewFiles(async (reserve) => {
      const [uri] = await reserve(1);
      await photoFiles.write(uri!, base64);
      return uri!;
    });
    return { id: freshId(), localUri, caption: '' };
  } finally {
    // The picker's copy still has its location tags.
    await discardTemporary(address).catch(() => undefined);
  }
}
