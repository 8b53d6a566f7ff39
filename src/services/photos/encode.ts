import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { Refusal } from '../../core/refusal';
import { needingRoom } from '../fullDisk';
import { takingTurns } from '../inTurn';
import { discardTemporary } from './photoFiles';
import { JPEG_QUALITY, sizeWithin } from './photoStore';
import { checkPixels } from './pixelLimit';

/** One at a time: a camera's picture takes tens of megabytes once decoded. */
const inTurn = takingTurns();

const unreadable = () => Promise.reject(new Refusal({ id: 'notAPicture' }));

/** Any picture, upright and without metadata, in base64, no longer than `longEdge` on either side. */
const encoderOf =
  (format: SaveFormat) =>
  (address: string, longEdge: number): Promise<string> =>
    inTurn(async () => {
      // The manipulator can only decode a picture whole, while getSize reads its header.
      checkPixels(await Image.getSize(address).catch(unreadable));
      const context = ImageManipulator.manipulate(address);
      const held: { release(): void }[] = [context];
      try {
        // Measured after loading, which turns the picture upright; a picker's own figures may be sideways.
        let image = await context.renderAsync().catch(unreadable);
        held.push(image);
        if (Math.max(image.width, image.height) > longEdge) {
          held.push((image = await context.resize(sizeWithin(image, longEdge)).renderAsync()));
        }
        // The base64 is used, not the saved file, which Android leaves cut short without an error on a full disk.
        const { uri, base64 } = await needingRoom(() =>
          image.saveAsync({ format, compress: JPEG_QUALITY, base64: true }),
        );
        await discardTemporary(uri);
        return base64!;
      } finally {
        for (const object of held) object.release();
      }
    });

export const encodeJpeg = encoderOf(SaveFormat.JPEG);
export const encodePng = encoderOf(SaveFormat.PNG);
