import { useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { withRemainingLife } from '../../core/edits';
import { blankOf } from '../../core/fields/field';
import { REMAINING_LIFE_FIELDS } from '../../core/fields/remainingLife';
import type { MethodId } from '../../core/methods';
import { reviewNotes, saferRowCount, type ReviewNote } from '../../core/reviewNotes';
import type { Valuation } from '../../core/valuation';
import { FieldEntry } from '../fields/FieldEntry';
import { useRecordFields } from '../fields/useFields';
import { useGoToField } from '../fields/useGoToField';
import { Notice } from './Notice';

const REMEDIES = {
  methodsDisagree: 'average',
  fewComparables: 'comparables',
  wrongSign: 'comparables',
  extrapolation: 'comparables',
  wideInterval: 'comparables',
  roundsToZero: 'rounding',
} as const satisfies Record<Exclude<ReviewNote, 'pastUsefulLife'>, string>;

const ASKED = { remainingLifeYears: { ...REMAINING_LIFE_FIELDS.remainingLifeYears, isRequired: true } };

/** A method's screen has a field for the remaining life. Elsewhere the note asks for it. */
function PastLifeNote({ valuation, method }: Pick<ReviewNotesProps, 'valuation' | 'method'>) {
  const { t } = useLocale();
  const edit = useEdit();
  const [isAsking, setAsking] = useState(false);
  const [answer, setAnswer] = useState(blankOf(ASKED));
  const form = useRecordFields(ASKED, answer, (changes) => setAnswer({ ...answer, ...changes }), valuation);
  const goToField = useGoToField();
  const ask = () => (method ? goToField(ASKED.remainingLifeYears, { method }) : setAsking(true));

  async function apply() {
    if (await form.validate()) edit((open) => withRemainingLife(open, answer.remainingLifeYears as number));
  }

  return (
    <Notice
      text={t('note.pastUsefulLife')}
      action={
        isAsking
          ? { label: t('remedy.applyLife'), onPress: apply }
          : { label: t('remedy.remainingLife'), onPress: ask }
      }
    >
      {isAsking && (
        <View style={{ marginTop: SPACE.md }}>
          <FieldEntry {...form.wire(ASKED.remainingLifeYears)} autoFocus onNext={apply} />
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
    rounding: () => edit((open) => ({ ...open, roundingMode: 'none' })),
  };
  return reviewNotes(valuation, method).map((note) =>
    note === 'pastUsefulLife' ? (
      <PastLifeNote key={note} valuation={valuation} method={method} />
    ) : (
      <Notice
        key={note}
        text={t(`note.${note}`, figures)}
        action={{ label: t(`remedy.${REMEDIES[note]}`), onPress: settle[REMEDIES[note]] }}
      />
    ),
  );
}
