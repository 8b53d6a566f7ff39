import { launchImageLibraryAsync, type ImagePickerOptions, type ImagePickerResult } from 'expo-image-picker';
import { Refusal } from '../../core/refusal';

/** The system's own picker, which needs no permission on either platform. */
export async function openGallery(options?: ImagePickerOptions): Promise<ImagePickerResult> {
  try {
    return await launchImageLibraryAsync({ mediaTypes: 'images', ...options });
  } catch (error) {
    // iOS fails the whole pick, in English, for one photo that it cannot fetch.
    const isUnavailable = (error as { code?: string }).code === 'ERR_FAILED_TO_READ_IMAGE';
    throw isUnavailable ? new Refusal({ id: 'photoUnavailable' }) : error;
  }
}
