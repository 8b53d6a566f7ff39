import { openWorkspace, type Workspace } from './workspace';

let opening: Promise<Workspace> | undefined;

/**
 * Opened once for as long as the app runs. Android mounts the app anew when the text size or the language
 * changes, and unsaved work must outlive that.
 */
export function sharedWorkspace(): Promise<Workspace> {
  opening ??= openWorkspace().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
