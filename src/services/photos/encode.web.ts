import { PALETTE } from '../../constants/tokens';
import { Refusal } from '../../core/refusal';
import { JPEG_QUALITY, sizeWithin } from './photoStore';
import { checkPixels } from './pixelLimit';

/** The browser's own scaling. expo-image-manipulator does it in JavaScript here, at seconds a photo. */
const encoderOf =
  (type: string) =>
  async (address: string, longEdge: number): Promise<string> => {
    const image = new Image();
    // Loading gives the size. The pixels are decoded only when they are drawn.
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: address })).catch(
      () => Promise.reject(new Refusal({ id: 'notAPicture' })),
    );
    checkPixels(image);
    const canvas = Object.assign(document.createElement('canvas'), sizeWithin(image, longEdge));
    const context = Object.assign(canvas.getContext('2d')!, {
      fillStyle: PALETTE.surface,
      imageSmoothingQuality: 'high',
    });
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL(type, JPEG_QUALITY).split(',')[1]!;
  };

export const encodeJpeg = encoderOf('image/jpeg');
export const encodePng = encoderOf('image/png');
