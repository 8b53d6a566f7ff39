import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import type { Fields } from '../../../core/fields/field';
import { withClass } from '../../../core/projects/classEdits';
import { assetsOfClass, ownFigureCounts, type Assumption } from '../../../core/projects/classMembers';
import type { AssetClass, Project } from '../../../core/projects/project';
import { counted } from '../../../locales/names';
import { useProjectFields } from '../useProjectFields';

export interface ClassProps {
  project: Project;
  assetClass: AssetClass;
}

/** A form over some of a class's fields. */
export function useClassFields({ project, assetClass }: ClassProps, fields: Fields) {
  const locale = useLocale();
  const { edit } = useProjectEditor();
  const change = (changes: Partial<AssetClass>) => edit((open) => withClass(open, assetClass.id, changes));
  const counts = ownFigureCounts(assetsOfClass(project, assetClass.id));
  return {
    change,
    form: useProjectFields(project, fields, assetClass, change),
    /** What stands beneath a field: any remark, and how many assets it does not reach. */
    hintFor: (key: Assumption, remark?: string | false) =>
      [remark, counts[key] > 0 && locale.t('assetClass.own', counted(counts[key], locale))]
        .filter(Boolean)
        .join('\n'),
  };
}

export type ClassFields = ReturnType<typeof useClassFields>;
