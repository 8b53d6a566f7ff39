import { useState } from 'react';
import { Dialog } from '../../components/feedback/Dialog';
import { PickList } from '../../components/fields/choices';
import { LinkButton } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { isDistance } from '../../core/distance';
import { withAsset, withDistancesIn } from '../../core/edits';
import { ASSET_FIELDS, type UsageUnit } from '../../core/fields/asset';

/** The comparables share the asset's unit, so a change between miles and kilometres asks what it means for them. */
export function UnitChoice({ unit, hasComparables }: { unit: UsageUnit; hasComparables: boolean }) {
  const { t } = useLocale();
  const edit = useEdit();
  const [asked, setAsked] = useState<'km' | 'miles' | null>(null);

  function relabel(usageUnit: UsageUnit) {
    setAsked(null);
    edit((open) => withAsset(open, { usageUnit }));
  }

  function choose(chosen: UsageUnit) {
    if (hasComparables && chosen !== unit && isDistance(chosen) && isDistance(unit)) setAsked(chosen);
    else relabel(chosen);
  }

  return (
    <>
      <PickList
        label={t('field.usageUnit')}
        options={ASSET_FIELDS.usageUnit.options}
        value={unit}
        nameOf={(option) => t(`unit.${option}`)}
        onChange={choose}
      />
      {asked && (
        <Dialog
          title={t('table.convert', { from: t(`unit.${unit}`), to: t(`unit.${asked}`) })}
          text={t('asset.convertHint')}
          confirm={{ label: t('asset.convert'), onPress: () => edit((open) => withDistancesIn(open, asked)) }}
          onDismiss={() => setAsked(null)}
        >
          <LinkButton label={t('asset.keepFigures')} onPress={() => relabel(asked)} />
        </Dialog>
      )}
    </>
  );
}
