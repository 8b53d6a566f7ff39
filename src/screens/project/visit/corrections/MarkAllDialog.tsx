import { useState } from 'react';
import { Dialog } from '../../../../components/feedback/Dialog';
import { PickList, Segments } from '../../../../components/fields/choices';
import { useLocale } from '../../../../context/settings';
import { ASSET_FIELDS } from '../../../../core/fields/asset';
import { withAllMarked, type Finding } from '../../../../core/visit/wholePlace';
import { optionName } from '../../../../locales/describeField';
import { counted } from '../../../../locales/names';
import { presentMoment } from '../../../../services/device';
import { useAssetsCommit } from '../../assets/useAssetsCommit';

interface MarkAllDialogProps {
  assetIds: readonly string[];
  /** Of the place or class. */
  name: string;
  onDone(): void;
  onClose(): void;
}

/** Marks all that is left to inspect in a place or class. */
export function MarkAllDialog({ assetIds, name, onDone, onClose }: MarkAllDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const { commit, dialog } = useAssetsCommit();
  const [finding, setFinding] = useState<Finding>({ sighting: 'found', condition: null });
  const count = counted(assetIds.length, locale);

  const mark = () =>
    commit({
      change: (open) => withAllMarked(open, assetIds, finding, presentMoment().today),
      done: t(`markAll.${finding.sighting}`, count),
      onDone,
    });

  return (
    <>
      <Dialog
        title={t('markAll.title', { name })}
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
