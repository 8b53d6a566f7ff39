import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useLocale } from '../../context/settings';
import { useValuationEditor } from '../../context/workspace';
import { depreciationAge, remainingLife } from '../../core/age';
import { withAsset, withRemainingLife } from '../../core/edits';
import type { Asset } from '../../core/fields/asset';
import type { Figure } from '../../core/fields/field';
import { REMAINING_LIFE_FIELDS } from '../../core/fields/remainingLife';
import { usable } from '../../core/fields/rules';
import { isReason } from '../../core/reasons';
import type { Valuation } from '../../core/valuation';
import { describeReason } from '../../locales/describeReason';
import { FieldEntry } from './FieldEntry';
import { useRecordFields } from './useFields';

const { remainingLifeYears: FIELD } = REMAINING_LIFE_FIELDS;

interface Typed {
  figure: Figure;
  /** The life that returns while the figure is blank or cannot be used. */
  before: Pick<Asset, 'usefulLifeYears' | 'usefulLifeSource'>;
  /** The figure is shown until the life or the age is changed elsewhere. */
  basis: string;
}

const basisOf = (valuation: Valuation) =>
  JSON.stringify([valuation.asset.usefulLifeYears, depreciationAge(valuation)]);

/** Shows useful life less age, and sets the useful life when it is typed. */
export function RemainingLifeEntry({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { current, own, editOwn } = useValuationEditor();
  const [latest, setTyped] = useState<Typed | null>(null);
  const typed = latest && latest.basis === basisOf(valuation) ? latest : null;
  if (latest && !typed) setTyped(null);
  const age = depreciationAge(valuation);
  const left = remainingLife(valuation);
  const isSpent = left !== null && left <= 0;

  function change(figure: Figure) {
    const { usefulLifeYears, usefulLifeSource } = typed?.before ?? own().asset;
    const before = { usefulLifeYears, usefulLifeSource };
    const years = usable(figure, FIELD);
    editOwn((open) => (isReason(years) ? withAsset(open, before) : withRemainingLife(open, years, age)));
    setTyped({ figure, before, basis: basisOf(current()) });
  }

  const entry = useRecordFields(
    REMAINING_LIFE_FIELDS,
    { remainingLifeYears: typed ? typed.figure : isSpent ? null : left },
    ({ remainingLifeYears = null }) => change(remainingLifeYears),
    valuation,
  ).wire(FIELD);
  const leave = useLatestCallback(() => {
    entry.onLeave();
    if (entry.value === null || (entry.value === left && !isSpent)) setTyped(null);
  });

  return (
    <FieldEntry
      {...entry}
      label={locale.t('lives.remaining')}
      hint={isSpent ? locale.t('asset.noYearsLeft') : undefined}
      error={typed?.figure && isReason(age) ? describeReason(age, locale) : entry.error}
      onLeave={leave}
    />
  );
}
