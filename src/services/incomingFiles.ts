import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import type { ByteSource } from '../documents/byteSource';
import { withCopyOf, type FollowCopy } from './pickFile';

const nameIn = (address: string) => new File(address).name;

/** iOS hands over a copy in the app's own inbox. Nothing elsewhere is deleted, and a failure waits for the next start. */
async function clearInbox(isDone: (name: string) => boolean) {
  const inbox = new Directory(Paths.document, 'Inbox');
  const done = inbox.exists ? inbox.list().filter(({ name }) => isDone(name)) : [];
  await Promise.allSettled(done.map(async (entry) => entry.delete()));
}

/** iOS goes on naming the file that launched the app after it has left the inbox. */
const isWaiting = (address: string) =>
  address.startsWith('content:') || (address.startsWith('file:') && new File(address).exists);

/** Tells of the file that the app was started with, and of each one opened later. Returns the way to stop. */
export function watchOpenedFiles(onOpened: (address: string) => void): () => void {
  const told: string[] = [];
  function tell(address: string) {
    if (!isWaiting(address)) return;
    told.push(address);
    onOpened(address);
  }
  async function start() {
    const address = await Linking.getInitialURL();
    if (address && told.length === 0) tell(address);
    await clearInbox((name) => !told.map(nameIn).includes(name));
  }
  void start();
  const subscription = Linking.addEventListener('url', ({ url }) => tell(url));
  return () => subscription.remove();
}

/** Nothing is read until the user agrees. Many of Android's addresses end in a number, and so give no name. */
export const openedFile = (address: string, unnamed: string) => ({
  name: /[^/:]+\.[a-z]\w*$/i.exec(nameIn(address))?.[0] ?? unnamed,
  withSource: <Result>(task: (source: ByteSource) => Promise<Result>, follow?: FollowCopy) =>
    withCopyOf({ uri: address }, task, follow),
  release: () => void clearInbox((name) => name === nameIn(address)),
});
