import { useState } from 'react';
import { usePaced } from '../../components/feedback/usePaced';
import { useOpenProject } from '../../context/workspace';
import { isQuickToTotal, tallyInSteps } from '../../core/projects/totals';

/**
 * The latest version of the open project whose totals are worked out, for a screen on which typing moves many
 * lines. In a large project it `isBehind` the typing for a moment, and then its figures must not look current.
 */
export function useTalliedProject() {
  const project = useOpenProject();
  const [last, setLast] = useState(project);
  const isBehind = last !== project && !isQuickToTotal(project);
  if (last !== project && !isBehind) setLast(project);
  usePaced(isBehind && project, (checkpoint) =>
    tallyInSteps(project, checkpoint).then(() => setLast(project)),
  );
  return { tallied: isBehind ? last : project, isBehind };
}
