import type { ByteSource } from '../../../src/documents/byteSource';
import { mixedPlantOf } from '../../bench/plant';
import { jpegLike, sourceOf } from '../../samples/bytes';
import { exportTextOf } from '../../samples/exportOf';
import { demoValuations } from '../../samples/valuations';
import { bytesAt, given, pathsLike } from '../given';

/** Every export among the cases and the kept releases, and one of an untidy plant and signed valuations. */
export async function exportFiles(): Promise<[name: string, source: ByteSource][]> {
  const samples = await exportTextOf([mixedPlantOf(120), ...demoValuations(3)], ({ id }) => jpegLike(id));
  return [
    ...pathsLike(/\.json$/)
      .filter((path) => atob(given.files[path]!).includes('"formatVersion"'))
      .map((path): [string, ByteSource] => [path, sourceOf(bytesAt(path))]),
    ['samples', sourceOf(samples)],
  ];
}
