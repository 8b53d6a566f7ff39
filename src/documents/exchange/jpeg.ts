const START_OF_IMAGE = '\xff\xd8\xff';
const END_OF_IMAGE = '\xff\xd9';

/** Whether the text is strict base64, as a phone's decoder needs it, of a JPEG that has not been cut short. */
export function isJpeg(base64: string): boolean {
  try {
    const bytes = atob(base64);
    const isStrict = Math.ceil(bytes.length / 3) * 4 === base64.length;
    return isStrict && bytes.startsWith(START_OF_IMAGE) && bytes.lastIndexOf(END_OF_IMAGE) > 0;
  } catch {
    return false;
  }
}
