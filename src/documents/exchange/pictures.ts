/** Whether the text is strict base64, as a phone's decoder needs it, of a file that has not been cut short. */
const isWhole =
  (start: string, end: string) =>
  (base64: string): boolean => {
    try {
      const bytes = atob(base64);
      const isStrict = Math.ceil(bytes.length / 3) * 4 === base64.length;
      return isStrict && bytes.startsWith(start) && bytes.lastIndexOf(end) > 0;
    } catch {
      return false;
    }
  };

export const isJpeg = isWhole('\xff\xd8\xff', '\xff\xd9');
export const isPng = isWhole('\x89PNG\r\n\x1a\n', 'IEND');
