import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useProjectEditor, useWorkspace } from '../../../context/workspace';
import { assetIn, type AssetList } from '../../../core/projects/assetList';
import { withChangedAssets } from '../../../core/projects/edits';
import type { Valuation } from '../../../core/valuation';
import { canUndo, withoutStep, type Step } from '../../../core/visit/steps';

type Change = (own: Valuation) => Valuation;

export interface ToldStep extends Step {
  /** What was done, in words. */
  done: string;
}

/** Edits assets one step at a time, saves each, and takes them back, the latest first. */
export function useSteps(assets: AssetList) {
  const { editor } = useWorkspace();
  const { current, edit } = useProjectEditor();
  const [steps, setSteps] = useState<ToldStep[]>([]);
  const [corrected, setCorrected] = useState<AssetList>();
  const last = assets === corrected ? undefined : steps.at(-1);

  /** What is typed into one field is one step, and is saved behind the typing. */
  function take(id: string, change: Change, done: string, isTyped = false) {
    const before = assetIn(current().assets, id)!;
    const after = change(before);
    if (isEqual(before, after)) return;
    edit((open) => withChangedAssets(open, [id], () => after));
    if (!isTyped) void editor.flush();
    setSteps((earlier) => {
      const latest = earlier.at(-1);
      return isTyped && latest?.after.id === id && latest.done === done && canUndo(before, latest)
        ? [...earlier.slice(0, -1), { before: withoutStep(before, latest), after, done }]
        : [...earlier, { before, after, done }];
    });
  }

  function undo(step: ToldStep) {
    edit((open) => withChangedAssets(open, [step.after.id], (own) => withoutStep(own, step)));
    void editor.flush();
    setSteps((earlier) => earlier.filter((other) => other !== step));
  }

  return {
    take,
    undo,
    /** A correction has an Undo of its own. An older step's, shown beside it, would be taken for that. */
    giveWay: () => setCorrected(current().assets),
    last: last && canUndo(assetIn(assets, last.after.id), last) ? last : undefined,
  };
}
