import type { Workspace } from './workspace';

/** Tries to save, and gives the open valuation or project if that failed. */
export const unsavedRecord = async ({ editor, valuationKind, projectKind }: Workspace) =>
  editor.current(projectKind) ? editor.unsavable(projectKind) : editor.unsavable(valuationKind);
