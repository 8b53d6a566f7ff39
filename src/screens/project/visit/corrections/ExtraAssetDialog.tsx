import { useState } from 'react';
import { Dialog } from '../../../../components/feedback/Dialog';
import { FieldEntry } from '../../../../components/fields/FieldEntry';
import { useLocale } from '../../../../context/settings';
import { useOpenProject } from '../../../../context/workspace';
import { EXTRA_FIELDS, withExtraAsset, type ExtraEntry } from '../../../../core/visit/extraAsset';
import { freshId, presentMoment } from '../../../../services/device';
import { ClassPick } from '../../assets/ClassPick';
import { useAssetsCommit } from '../../assets/useAssetsCommit';
import { useProjectFields } from '../../useProjectFields';

interface ExtraAssetDialogProps extends Partial<Omit<ExtraEntry, 'quantity'>> {
  onDone(id: string): void;
  onClose(): void;
}

/** Adds an asset that is on the site and not in the register. */
export function ExtraAssetDialog({
  location = '',
  classId,
  title = '',
  onDone,
  onClose,
}: ExtraAssetDialogProps) {
  const { t } = useLocale();
  const project = useOpenProject();
  const { commit, dialog } = useAssetsCommit();
  const [entry, setEntry] = useState<ExtraEntry>({
    title,
    classId: classId || (project.classes.length === 1 ? project.classes[0]!.id : null),
    location,
    quantity: null,
  });
  const change = (changes: Partial<ExtraEntry>) => setEntry((last) => ({ ...last, ...changes }));
  const form = useProjectFields(project, EXTRA_FIELDS, entry, change);

  async function add() {
    if (!(await form.validate())) return;
    const id = freshId();
    commit({
      change: (open) => withExtraAsset(open, id, entry, presentMoment()),
      done: t('quickAsset.added', { name: entry.title.trim() }),
      onDone: () => onDone(id),
    });
  }

  return (
    <>
      <Dialog
        title={t('extraAsset.title')}
        text={t('extraAsset.hint')}
        isSticky={entry.title !== title}
        staysOpen
        confirm={{ label: t('action.add'), onPress: () => void add() }}
        onDismiss={onClose}
      >
        <FieldEntry {...form.wire(EXTRA_FIELDS.title)} label={t('quickAsset.name')} autoFocus />
        <ClassPick
          project={project}
          value={entry.classId}
          onChange={(chosen) => change({ classId: chosen })}
        />
        <FieldEntry {...form.wire(EXTRA_FIELDS.location)} />
        <FieldEntry {...form.wire(EXTRA_FIELDS.quantity)} fallback={1} />
      </Dialog>
      {dialog}
    </>
  );
}
