import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Refusal } from '../../core/refusal';
import { takingTurns } from '../inTurn';
import { discardTemporary } from './photoFiles';
import { JPEG_QUALITY, sizeWithin } from './photoStore';

/** One at a time: a camera's picture takes tens of megabytes once decoded. */
const inTurn = takingTurns();

/** Any picture as an upright JPEG without metadata, in base64, no longer than `longEdge` on either side. */
export const encodeJpeg = (address: string, longEdge: number): Promise<string> =>
  inTurn(async () => {
    const context = ImageManipulator.manipulate(address);
    const held: { release(): void }[] = [context];
    try {
      // Measured after loading, which turns the picture upright; a picker's own figures may be sideways.
      let image = await context.renderAsync().catch(() => Promise.reject(new Refusal({ id: 'notAPicture' })));
      held.push(image);
      if (Math.max(image.width, image.height) > longEdge) {
        held.push((image = await context.resize(sizeWithin(image, longEdge)).renderAsync()));
      }
      // The base64 is used, not the saved file, which Android leaves cut short without an error on a full disk.
      const { uri, base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
      });
      await discardTemporary(uri);
      return base64!;
    } finally {
      for (const object of held) object.release();
    }
  });
