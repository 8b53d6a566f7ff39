import { useProjectEditor } from '../../context/workspace';
import type { Project } from '../../core/projects/project';
import { projectSubjectOf } from '../../documents/projectFacts';
import { annexPhoto } from '../../services/pdf/annexPhoto';
import { HtmlPreview } from './HtmlPreview';
import { useReport, type ReportSetup } from './useReport';

/** The browser holds a blob outside the page's memory. */
async function photoAsBlob(...photo: Parameters<typeof annexPhoto>) {
  const base64 = await annexPhoto(...photo);
  return base64 ? new Blob([base64]) : null;
}

async function projectHtml(project: Project, { device, checkpoint, ...setup }: ReportSetup) {
  const { pacedProjectReport } = await import('../../documents/report/project/reportParts');
  const job = { ...setup, ...projectSubjectOf(project, device, setup.locale) };
  const { page, photosLeftOut } = await pacedProjectReport(job, photoAsBlob, checkpoint);
  return { shown: page, photosLeftOut };
}

export function ProjectReportScreen() {
  return <HtmlPreview report={{ progress: 0, ...useReport(useProjectEditor().current, projectHtml) }} />;
}
