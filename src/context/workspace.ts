import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Valuation } from '../core/valuation';
import { connect } from '../services/database/connect';
import { freshId } from '../services/device';
import { openLibrary, type Library } from '../services/library';
import { photoFiles } from '../services/photos/photoFiles';
import { readSettings } from '../services/settings';
import { createEditor, type Editor, type RecordKind } from './editor';
import { useRouteId } from './routes';
import { createValuationEditor, valuationKindOf, type Change } from './valuationEditor';

export interface Workspace {
  library: Library;
  editor: Editor;
  valuationKind: RecordKind<Valuation>;
}

export async function openWorkspace(): Promise<Workspace> {
  const library = await openLibrary(await connect(), photoFiles, freshId, await readSettings());
  const editor = createEditor();
  const valuationKind = valuationKindOf(library);
  await editor.carryOver(valuationKind);
  return { library, editor, valuationKind };
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => useContext(WorkspaceContext)!;

/** The editor of the valuation that this screen's route names. */
export function useValuationEditor() {
  const { editor, valuationKind } = useWorkspace();
  const id = useRouteId();
  return useMemo(() => createValuationEditor(editor, valuationKind, id), [editor, valuationKind, id]);
}

export const useEdit = (): ((change: Change) => void) => useValuationEditor().edit;

const neverChanges = () => () => undefined;

/** This screen's valuation. A screen lower in the stack is not redrawn as the user types, and catches up on its return. */
export function useOpenValuation(): Valuation {
  const { editor } = useWorkspace();
  const { current } = useValuationEditor();
  return useSyncExternalStore(useIsFocused() ? editor.subscribe : neverChanges, current);
}

export function useSaveFailure() {
  const { editor } = useWorkspace();
  return useSyncExternalStore(editor.subscribe, editor.failure);
}
