import { useState } from 'react';
import { Dialog } from '../../../../components/feedback/Dialog';
import { PickList, Segments } from '../../../../components/fields/choices';
import { useLocale } from '../../../../context/settings';
import { useProjectEditor } from '../../../../context/workspace';
import { ASSET_FIELDS } from '../../../../core/fields/asset';
import { uncheckedAmong, withAllMarked, type Finding } from '../../../../core/visit/wholePlace';
import { optionName } from '../../../../locales/describeField';
import { counted } from '../../../../locales/names';
import { presentMoment } from '../../../../services/device';
import { useAssetsCommit } from '../../assets/useAssetsCommit';

interface MarkAllDialogProps {
  assetIds: readonly string[];
  /** Of the place or class. */
  name: string;
  onClose(): void;
}

/** Marks all that is left to inspect in a place or class. */
export function MarkAllDialog({ assetIds, name, onClose }: MarkAllDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const editor = useProjectEditor();
  const { commit, dialog } = useAssetsCommit();
  const [ids] = useState(() => uncheckedAmong(editor.current(), assetIds));
  const [finding, setFinding] = useState<Finding>({ sighting: 'found', condition: null });
  const title = t('markAll.title', { name });
  const count = counted(ids.length, locale);

  if (ids.length === 0)
    return (
      <Dialog
        title={title}
        text={t('markAll.noneLeft')}
        dismissLabel={t('action.close')}
        onDismiss={onClose}
      />
    );

  const mark = () =>
    commit({
      change: (open) => withAllMarked(open, ids, finding, presentMoment().today),
      done: t(`markAll.${finding.sighting}`, count),
      onDone: onClose,
    });

  return (
    <>
      <Dialog
        title={title}
        text={t('markAll.hint', count)}
        staysOpen
        confirm={{ label: t('markAll.confirm', count), onPress: mark }}
        onDismiss={onClose}
      >
        <Segments
          label={t('markAll.as')}
          hint={finding.sighting === 'missing' ? t('markAll.missingHint') : undefined}
          options={['found', 'missing'] as const}
          value={finding.sighting}
          nameOf={(sighting) => t(`sighting.${sighting}`)}
          onChange={(sighting) => setFinding({ ...finding, sighting })}
        />
        {finding.sighting === 'found' && (
          <PickList
            label={t('methods.condition')}
            hint={finding.condition === null ? t('markAll.keepHint') : undefined}
            options={[null, ...ASSET_FIELDS.condition.options]}
            value={finding.condition}
            nameOf={(grade) =>
              grade === null ? t('markAll.keep') : optionName(ASSET_FIELDS.condition, grade, locale)
            }
            onChange={(condition) => setFinding({ ...finding, condition })}
          />
        )}
      </Dialog>
      {dialog}
    </>
  );
}
