import { useEffect, useState } from 'react';
import { useStack, type Routes } from '../../../context/routes';
import { useOpenProject, useProjectEditor } from '../../../context/workspace';
import { LIMITS } from '../../../core/limits';
import type { IndexSeries } from '../../../core/projects/project';
import {
  blankSeries,
  classesUsing,
  classesWithoutSeries,
  seriesIn,
  withoutSeries,
  withSeries,
  withSeriesFor,
  withSeriesTidied,
} from '../../../core/projects/seriesEdits';
import { freshId } from '../../../services/device';

/** The route's series. A new one joins the project, with the classes ticked for it, only at its first change. */
export function useSeries({ seriesId, classId }: Routes['ProjectSeries']) {
  const project = useOpenProject();
  const { edit } = useProjectEditor();
  const stack = useStack();
  const [onArrival] = useState(project);
  const [id] = useState(() => seriesId ?? freshId());
  const [offered, setOffered] = useState(() => [
    ...classesWithoutSeries(project).map((one) => one.id),
    ...(classId ? [classId] : []),
  ]);
  const stored = seriesIn(project, id);

  useEffect(
    () => stack.addListener('beforeRemove', () => edit((open) => withSeriesTidied(open, id, onArrival))),
    [stack, edit, id, onArrival],
  );

  return {
    project,
    series: stored ?? blankSeries(id),
    isNew: !stored,
    isPastLimit: !stored && project.indexSeries.length >= LIMITS.indexSeries,
    classIds: stored ? classesUsing(project, id).map((one) => one.id) : offered,
    change: (changes: Partial<IndexSeries>) =>
      edit((open) => withSeries(seriesIn(open, id) ? open : withSeriesFor(open, offered, id), id, changes)),
    setUsedBy(one: string, isUsed: boolean) {
      if (stored) edit((open) => withSeriesFor(open, [one], isUsed ? id : null));
      else setOffered(isUsed ? [...offered, one] : offered.filter((other) => other !== one));
    },
    remove: () => edit((open) => withoutSeries(open, id, onArrival)),
  };
}

export type SeriesState = ReturnType<typeof useSeries>;
