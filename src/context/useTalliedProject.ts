import { useEffect, useState } from 'react';
import { isQuickToTotal, tallyInSteps } from '../core/projects/totals';
import { nextTurn } from '../services/transfer/nextTurn';
import { pacedCheckpoint } from '../services/transfer/pacing';
import { useOpenProject } from './workspace';

/**
 * The latest version of the open project whose totals are worked out, for a screen on which typing moves many
 * lines. In a large project it `isBehind` the typing for a moment, and then its figures must not look current.
 */
export function useTalliedProject() {
  const project = useOpenProject();
  const [last, setLast] = useState(project);
  const isBehind = last !== project && !isQuickToTotal(project);
  if (last !== project && !isBehind) setLast(project);

  useEffect(() => {
    if (!isBehind) return;
    const controller = new AbortController();
    const { signal } = controller;
    void nextTurn()
      .then(() => tallyInSteps(project, pacedCheckpoint(signal)))
      // A fault in a line is thrown again by the screen that asks for it.
      .catch(() => undefined)
      .then(() => signal.aborted || setLast(project));
    return () => controller.abort();
  }, [project, isBehind]);

  return { tallied: isBehind ? last : project, isBehind };
}
