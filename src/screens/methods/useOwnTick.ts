import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAssetLine, useEdit } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { withSelected } from '../../core/edits';
import { valueIn } from '../../core/fields/valueIn';
import { METHODS, type MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';

/** A method's tick on its own screen. Reading a method must never bring it into the final value. */
export function useOwnTick(method: MethodId, valuation: Valuation) {
  const edit = useEdit();
  const own = useAssetLine()?.own ?? valuation;
  const { rows } = METHODS[method];
  const inputs = [own.params[method], rows && valueIn(valuation, rows)];
  const visit = useRef({ inputs, isSetByHand: false });
  const tick = (isTicked: boolean) => edit((open) => withSelected(open, [method], isTicked));

  const setTicked = useLatestCallback((isTicked: boolean) => {
    visit.current.isSetByHand = true;
    tick(isTicked);
  });
  return {
    isTicked: valuation.selectedMethods.includes(method),

    setTicked,
    /** For going to Results: ticks a method with a value if it is the first, or was worked on in this visit. */
    tickIfMeant() {
      const { results, selected } = appraise(valuation);
      const isMeant = selected.length === 0 || !isEqual(inputs, visit.current.inputs);
      // Only a tick by hand takes a project's asset away from its class.
      const isByClass = valuation.projectId !== null && selected.length === 0;
      if (isMeant && !isByClass && results[method].value !== null && !visit.current.isSetByHand) tick(true);
      visit.current = { inputs, isSetByHand: false };
    },
  };
}
