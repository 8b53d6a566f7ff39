import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import type { Fields } from '../../../core/fields/field';
import { withClass } from '../../../core/projects/classEdits';
import { assetsOfClass, ownFigureCounts, type Assumption } from '../../../core/projects/classMembers';
import type { AssetClass, Project } from '../../../core/projects/project';
import { en } from '../../../locales/en';
import { es } from '../../../locales/es';
import { counted } from '../../../locales/names';
import { useProjectFields } from '../useProjectFields';

export interface ClassProps {
  project: Project;
  assetClass: AssetClass;
}

const REGISTER_AS_SOURCE: string[] = [en, es].map(({ register }) => register.lifeSource);

/** The register is the source only of the life that it gave. */
const withoutStaleSource = (before: AssetClass, changes: Partial<AssetClass>) =>
  REGISTER_AS_SOURCE.includes(before.usefulLifeSource) &&
  { ...before, ...changes }.usefulLifeYears !== before.usefulLifeYears
    ? { usefulLifeSource: '', ...changes }
    : changes;

/** A form over some of a class's fields. */
export function useClassFields({ project, assetClass }: ClassProps, fields: Fields) {
  const locale = useLocale();
  const { edit } = useProjectEditor();
  const change = (changes: Partial<AssetClass>) =>
    edit((open) => withClass(open, assetClass.id, withoutStaleSource(assetClass, changes)));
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
