import { blankOf } from '../fields/field';
import { SERIES_FIELDS, type IndexSeries, type Project, type ProjectRecord } from './project';

export const blankSeries = (id: string): IndexSeries => ({ ...blankOf(SERIES_FIELDS), id });

export const seriesIn = ({ indexSeries }: ProjectRecord, id: string): IndexSeries | undefined =>
  indexSeries.find((series) => series.id === id);

export const classesUsing = ({ classes }: ProjectRecord, id: string) =>
  classes.filter(({ indexSeriesId }) => indexSeriesId === id);

export const classesWithoutSeries = (project: ProjectRecord) =>
  project.classes.filter(({ indexSeriesId }) => indexSeriesId === null || !seriesIn(project, indexSeriesId));

export function withSeriesFor(
  project: Project,
  classIds: readonly string[],
  indexSeriesId: string | null,
): Project {
  const chosen = new Set(classIds);
  return {
    ...project,
    classes: project.classes.map((one) => (chosen.has(one.id) ? { ...one, indexSeriesId } : one)),
  };
}

/** Changes a series, adding it if it is new. */
export function withSeries(project: Project, id: string, changes: Partial<IndexSeries>): Project {
  const all = seriesIn(project, id) ? project.indexSeries : [...project.indexSeries, blankSeries(id)];
  return {
    ...project,
    indexSeries: all.map((series) => (series.id === id ? { ...series, ...changes } : series)),
  };
}

/** Its classes go back to any other series that they had in an earlier version of the project. */
export function withoutSeries(project: Project, id: string, earlier: ProjectRecord): Project {
  const formerOf = (classId: string) =>
    earlier.classes.find((one) => one.id === classId && one.indexSeriesId !== id)?.indexSeriesId ?? null;
  return {
    ...project,
    classes: project.classes.map((one) =>
      one.indexSeriesId === id ? { ...one, indexSeriesId: formerOf(one.id) } : one,
    ),
    indexSeries: project.indexSeries.filter((series) => series.id !== id),
  };
}

/** Drops the periods that were left without a figure, and then the series itself if it says nothing. */
export function withSeriesTidied(project: Project, id: string, earlier: ProjectRecord): Project {
  const series = seriesIn(project, id);
  if (!series) return project;
  const points = series.points.filter(({ value }) => value !== null);
  const isEmpty =
    points.length === 0 && series.yearlyPercent === null && !(series.name + series.source).trim();
  return isEmpty ? withoutSeries(project, id, earlier) : withSeries(project, id, { points });
}
