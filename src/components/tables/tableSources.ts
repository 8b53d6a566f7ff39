import { getStringAsync } from 'expo-clipboard';
import type { Checkpoint } from '../../core/checkpoint';
import type { ByteSource } from '../../documents/byteSource';

const loadReader = () => import('../../documents/tables/grid/readGrids');

export async function pastedGrids() {
  const text = await getStringAsync();
  return (await loadReader()).gridsOfText(text);
}

export const gridsOfFile = async (source: ByteSource, checkpoint: Checkpoint) =>
  (await loadReader()).readGrids(source, checkpoint);
