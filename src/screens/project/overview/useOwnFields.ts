import { useProjectEditor } from '../../../context/workspace';
import type { Fields } from '../../../core/fields/field';
import type { Project } from '../../../core/projects/project';
import { useProjectFields } from '../useProjectFields';

/** A form over fields of the project itself. */
export function useOwnFields(project: Project, fields: Fields) {
  const { edit } = useProjectEditor();
  return useProjectFields(project, fields, project, (changes) => edit((open) => ({ ...open, ...changes })));
}
