import { blankOf } from '../fields/field';
import { CLASS_FIELDS, type Project } from './project';

export const withNewClass = (project: Project, id: string): Project => ({
  ...project,
  classes: [...project.classes, { ...blankOf(CLASS_FIELDS), id }],
});
