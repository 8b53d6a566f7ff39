import { PALETTE } from '../../constants/tokens';
import { Refusal } from '../../core/refusal';
import { JPEG_QUALITY, sizeWithin } from './photoStore';

/** The browser's own scaling. expo-image-manipulator does it in JavaScript here, at seconds a photo. */
export async function encodeJpeg(address: string, longEdge: number): Promise<string> {
  const image = Object.assign(new Image(), { src: address });
  await image.decode().catch(() => Promise.reject(new Refusal({ id: 'notAPicture' })));
  const canvas = Object.assign(document.createElement('canvas'), sizeWithin(image, longEdge));
  const context = Object.assign(canvas.getContext('2d')!, {
    fillStyle: PALETTE.surface,
    imageSmoothingQuality: 'high',
  });
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]!;
}
