import { PickList } from '../../../components/fields/choices';
import { useLocale } from '../../../context/settings';
import { MEMBERSHIP_FIELDS } from '../../../core/fields/membership';
import type { ProjectRecord } from '../../../core/projects/project';
import { labelOf } from '../../../locales/describeField';
import { className } from '../../../locales/describeProject';

interface ClassPickProps {
  project: ProjectRecord;
  value: string | null;
  /** What choosing none means, where that is not "No class". */
  blankName?: string;
  onChange(classId: string | null): void;
}

export function ClassPick({ project: { classes }, blankName, ...choice }: ClassPickProps) {
  const locale = useLocale();
  return (
    <PickList
      {...choice}
      label={labelOf(MEMBERSHIP_FIELDS.classId, locale)}
      options={[null, ...classes.map((one) => one.id)]}
      nameOf={(classId) =>
        (classId === null && blankName) ||
        className(
          classes.find((one) => one.id === classId),
          locale,
        )
      }
    />
  );
}
