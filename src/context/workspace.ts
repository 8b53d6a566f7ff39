import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Project } from '../core/projects/project';
import type { Valuation } from '../core/valuation';
import { connect } from '../services/database/connect';
import { freshId } from '../services/device';
import { openLibrary, type Library } from '../services/library';
import { photoFiles } from '../services/photos/photoFiles';
import { readSettings } from '../services/settings';
import { createEditor, type Editor, type RecordKind } from './editor';
import { createAssetEditor, createProjectEditor, projectKindOf } from './projectEditor';
import { useRouteId } from './routes';
import { createValuationEditor, valuationKindOf, type Change, type ValuationEditor } from './valuationEditor';

export interface Workspace {
  library: Library;
  editor: Editor;
  valuationKind: RecordKind<Valuation>;
  projectKind: RecordKind<Project>;
}

export async function openWorkspace(): Promise<Workspace> {
  const library = await openLibrary(await connect(), photoFiles, freshId, await readSettings());
  const editor = createEditor();
  const valuationKind = valuationKindOf(library);
  const projectKind = projectKindOf(library);
  await editor.carryOver(valuationKind);
  await editor.carryOver(projectKind);
  return { library, editor, valuationKind, projectKind };
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => useContext(WorkspaceContext)!;

/** The editor of the valuation that this screen's route names: a single one, or an asset of the open project. */
export function useValuationEditor(): ValuationEditor {
  const { editor, valuationKind, projectKind } = useWorkspace();
  const id = useRouteId();
  return useMemo(() => {
    const project = editor.current(projectKind);
    return project
      ? createAssetEditor(createProjectEditor(editor, projectKind, project.id), id, editor.flush)
      : createValuationEditor(editor, valuationKind, id);
  }, [editor, valuationKind, projectKind, id]);
}

/** The editor of the project that this screen's route names. */
export function useProjectEditor() {
  const { editor, projectKind } = useWorkspace();
  const id = useRouteId();
  return useMemo(() => createProjectEditor(editor, projectKind, id), [editor, projectKind, id]);
}

export const useEdit = (): ((change: Change) => void) => useValuationEditor().edit;

const neverChanges = () => () => undefined;

/** A screen lower in the stack is not redrawn as the user types, and catches up on its return. */
function useCurrent<Item>(current: () => Item): Item {
  const { editor } = useWorkspace();
  return useSyncExternalStore(useIsFocused() ? editor.subscribe : neverChanges, current);
}

export const useOpenValuation = (): Valuation => useCurrent(useValuationEditor().current);

/** The line of the route's valuation, where that is a project's asset. */
export const useAssetLine = () => useCurrent(useValuationEditor().line);

/** The project that the route's valuation belongs to, if any. */
export const useOwningProject = () => useCurrent(useValuationEditor().project);

export const useOpenProject = (): Project => useCurrent(useProjectEditor().current);

export function useSaveFailure() {
  const { editor } = useWorkspace();
  return useSyncExternalStore(editor.subscribe, editor.failure);
}
