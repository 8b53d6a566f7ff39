import { allAssets } from '../../../core/projects/assetList';
import { countedLines, subtotalsByClass } from '../../../core/projects/breakdown';
import type { Project } from '../../../core/projects/project';
import { remembered } from '../../../core/remembered';

/** The schedule's assets, so that each has the number that the report gives it, and then those outside it. */
export const assetsInOrder = remembered((project: Project) => {
  const scheduled = subtotalsByClass(project, countedLines(project)).flatMap(({ lines }) => lines);
  return [...new Set([...scheduled.map(({ own }) => own), ...allAssets(project.assets)])];
});
