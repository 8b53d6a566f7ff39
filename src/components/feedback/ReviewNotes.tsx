import { useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import type { MethodId } from '../../core/choices';
import { withRemainingLife } from '../../core/edits';
import { reviewNotes, saferRowCount, type ReviewNote } from '../../core/reviewNotes';
import { remainingLifeSchema } from '../../core/schemas';
import type { Figure, Valuation } from '../../core/valuation';
import { NumberEntry } from '../fields/NumberEntry';
import { useFields } from '../fields/useFields';
import { Notice } from './Notice';

const REMEDIES = {
  methodsDisagree: 'average',
  manyLeftOut: 'average',
  marketLeftOut: 'average',
  conditionLeftOut: 'average',
  fewComparables: 'comparables',
  wrongSign: 'comparables',
  extrapolation: 'comparables',
  wideInterval: 'comparables',
  boughtUsed: 'historicalCost',
  roundsToZero: 'rounding',
} as const satisfies Record<Exclude<ReviewNote, 'pastUsefulLife'>, string>;

function PastLifeNote() {
  const { t } = useLocale();
  const edit = useEdit();
  const [isAsking, setAsking] = useState(false);
  const [years, setYears] = useState<Figure>(null);
  const form = useFields({
    values: { remainingLifeYears: years },
    schema: remainingLifeSchema,
    order: ['remainingLifeYears'],
    write: ({ remainingLifeYears = null }) => setYears(remainingLifeYears),
  });

  async function apply() {
    if ((await form.check()).length === 0) edit((open) => withRemainingLife(open, years as number));
  }

  return (
    <Notice
      text={t('note.pastUsefulLife')}
      action={
        isAsking
          ? { label: t('remedy.applyLife'), onPress: apply }
          : { label: t('remedy.remainingLife'), onPress: () => setAsking(true) }
      }
    >
      {isAsking && (
        <View style={{ marginTop: SPACE.md }}>
          <NumberEntry
            {...form.figure('remainingLifeYears')}
            unit={t('unit.years')}
            autoFocus
            onNext={apply}
          />
        </View>
      )}
    </Notice>
  );
}

interface ReviewNotesProps {
  valuation: Valuation;
  /** Limits the notes to one method's. */
  method?: MethodId;
  onShowAverage(): void;
  onShowMethod(method: MethodId): void;
}

/** What to look at before signing, each with the way to the field or screen that settles it. */
export function ReviewNotes({ valuation, method, onShowAverage, onShowMethod }: ReviewNotesProps) {
  const { t } = useLocale();
  const edit = useEdit();
  const figures = { rows: String(valuation.comparables.length), safer: String(saferRowCount(valuation)) };
  const settle = {
    average: onShowAverage,
    comparables: () => onShowMethod('regression'),
    historicalCost: () => onShowMethod('indexation'),
    rounding: () => edit((open) => ({ ...open, roundingMode: 'none' })),
  };
  return reviewNotes(valuation, method).map((note) =>
    note === 'pastUsefulLife' ? (
      <PastLifeNote key={note} />
    ) : (
      <Notice
        key={note}
        text={t(`note.${note}`, figures)}
        action={{ label: t(`remedy.${REMEDIES[note]}`), onPress: settle[REMEDIES[note]] }}
      />
    ),
  );
}
