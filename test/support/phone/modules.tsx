import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { useImperativeHandle } from 'react';
import { Image, View } from 'react-native';
import { jpegLike } from '../arbitraries';

// Stand-ins for the native modules that jest-expo leaves empty, written from each package's Kotlin and Swift.

export function cachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** What a picker gives for pictures of these sizes, such as "4000x3000". */
export const pickedPictures = (...sizes) => ({
  canceled: false,
  assets: sizes.map((size) => ({ uri: cachedFile(`ImagePicker/${randomUUID()}.heic`, size) })),
});

export const CANCELLED = { canceled: true, assets: null };

async function sizeSpeltIn(address) {
  const [, width, height] = /(\d+)x(\d+)/.exec(await new File(address).text()).map(Number);
  return { width, height };
}

Image.getSize = (address, onSize) =>
  sizeSpeltIn(address).then((size) => (onSize ? onSize(size.width, size.height) : size));

copyAsync.mockImplementation(({ from, to }) => new File(from).copy(new File(to)));

globalThis.requestIdleCallback = setImmediate;

/** Its "JPEG" spells out the size that it was encoded at. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(address) {
      let size;
      const context = {
        release() {},
        resize: (wanted) => ((size = wanted), context),
        async renderAsync() {
          const image = size ?? (await sizeSpeltIn(address));
          const saveAsync = async ({ format }) => ({
            uri: cachedFile(`ImageManipulator/${randomUUID()}.jpg`, ''),
            base64: jpegLike(`${image.width}x${image.height} ${format} `),
          });
          return { ...image, saveAsync, release() {} };
        },
      };
      return context;
    },
  },
};

export const injectJavaScript = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View testID="web view" {...props} />;
}

/** Every file under a folder, by its path from there. */
export function filesUnder(directory, prefix = '') {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File ? prefix + entry.name : filesUnder(entry, `${prefix}${entry.name}/`),
    )
    .sort();
}
