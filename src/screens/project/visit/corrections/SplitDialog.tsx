import { useState } from 'react';
import { Dialog } from '../../../../components/feedback/Dialog';
import { Notice } from '../../../../components/feedback/Notice';
import { FieldEntry } from '../../../../components/fields/FieldEntry';
import { AppText, Pair } from '../../../../components/layout';
import { useLocale } from '../../../../context/settings';
import { useOpenProject } from '../../../../context/workspace';
import { ASSET_FIELDS } from '../../../../core/fields/asset';
import { blankOf, fieldsOf, figure, type Figure } from '../../../../core/fields/field';
import { assetIn } from '../../../../core/projects/assetList';
import { canSplitInto, unitsIn, unitsLeft, withSplit } from '../../../../core/visit/split';
import type { Finding } from '../../../../core/visit/wholePlace';
import { optionWord } from '../../../../locales/describeField';
import { assetName } from '../../../../locales/describeProject';
import { counted } from '../../../../locales/names';
import { freshId, presentMoment } from '../../../../services/device';
import { useAssetsCommit } from '../../assets/useAssetsCommit';
import { useProjectFields } from '../../useProjectFields';

const FINDINGS: Finding[] = [
  ...ASSET_FIELDS.condition.options.map((condition) => ({ sighting: 'found' as const, condition })),
  { sighting: 'missing', condition: null },
];

const keyOf = ({ sighting, condition }: Finding) => `${sighting}${condition ?? ''}`;

const COUNT_FIELDS = fieldsOf(
  'split',
  Object.fromEntries(FINDINGS.map((finding) => [keyOf(finding), figure({ label: 'quantity', min: 0 })])),
);

interface SplitDialogProps {
  assetId: string;
  onDone(): void;
  onClose(): void;
}

/** Splits a line by how many of its units are in each condition, or were not found. */
export function SplitDialog({ assetId, onDone, onClose }: SplitDialogProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const project = useOpenProject();
  const { commit, dialog } = useAssetsCommit();
  const [asset] = useState(() => assetIn(project.assets, assetId)!);
  const [counts, setCounts] = useState<Partial<Record<string, Figure>>>(() => blankOf(COUNT_FIELDS));
  const [wasRefused, setRefused] = useState(false);
  const form = useProjectFields(project, COUNT_FIELDS, counts, (changes) => {
    setRefused(false);
    setCounts((last) => ({ ...last, ...changes }));
  });
  const parts = FINDINGS.flatMap((finding) => {
    const quantity = counts[keyOf(finding)];
    return typeof quantity === 'number' && quantity > 0 ? { ...finding, quantity } : [];
  });
  const left = unitsLeft(asset, parts);
  const units = (count: number) => ({
    count,
    total: print.asRead(count, 'amount'),
    whole: print.asRead(unitsIn(asset), 'amount'),
  });

  async function split() {
    if (!(await form.validate())) return;
    if (!canSplitInto(asset, parts)) return setRefused(true);
    commit({
      change: (open) => withSplit(open, assetId, parts, freshId, presentMoment()),
      done: t('split.done', counted(parts.length + (left > 0 ? 1 : 0), locale)),
      onDone,
    });
  }

  return (
    <>
      <Dialog
        title={t('split.title', { name: assetName(asset, locale) })}
        text={t('split.hint')}
        isSticky={parts.length > 0}
        staysOpen
        confirm={{ label: t('split.confirm'), disabled: left < 0, onPress: () => void split() }}
        onDismiss={onClose}
      >
        <Pair least={105}>
          {FINDINGS.map((finding) => (
            <FieldEntry
              key={keyOf(finding)}
              {...form.wire(COUNT_FIELDS[keyOf(finding)]!)}
              label={
                finding.condition === null
                  ? t('sighting.missing')
                  : optionWord(ASSET_FIELDS.condition, finding.condition, locale)
              }
            />
          ))}
        </Pair>
        {left < 0 || wasRefused ? (
          <Notice
            tone="red"
            text={
              left < 0
                ? t('split.tooMany', units(-left))
                : t(parts.length > 0 ? 'split.onePart' : 'split.noPart')
            }
          />
        ) : (
          <AppText role="status" kind="strong">
            {left === 0 ? t('split.allCounted', units(left)) : t('split.left', units(left))}
          </AppText>
        )}
      </Dialog>
      {dialog}
    </>
  );
}
