import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Valuation } from '../core/valuation';
import { connect } from '../services/database/connect';
import { freshId } from '../services/device';
import { openLibrary, type Library } from '../services/library';
import { photoFiles } from '../services/photos/photoFiles';
import { readSettings } from '../services/settings';
import { setAsideOnClosing, takeSetAside } from '../services/unsavedWork';
import { createEditor, type Edit, type Editor } from './editor';

export interface Workspace {
  library: Library;
  editor: Editor;
}

export async function openWorkspace(): Promise<Workspace> {
  const library = await openLibrary(await connect(), photoFiles, freshId, await readSettings());
  const editor = createEditor(library);
  const unsaved = takeSetAside();
  if (unsaved) await editor.resume(unsaved, (await library.getMany([unsaved.id]))[0]);
  setAsideOnClosing(editor.unsaved);
  return { library, editor };
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => useContext(WorkspaceContext)!;

export const useEdit = (): Edit => useWorkspace().editor.edit;

const neverChanges = () => () => undefined;

/** The open valuation. A screen lower in the stack is not redrawn as the user types, and catches up on its return. */
export function useOpenValuation(): Valuation {
  const { editor } = useWorkspace();
  return useSyncExternalStore(useIsFocused() ? editor.subscribe : neverChanges, editor.valuation)!;
}

export function useSaveFailure() {
  const { editor } = useWorkspace();
  return useSyncExternalStore(editor.subscribe, editor.failure);
}
