import { useProjectEditor } from '../../context/workspace';
import type { Project } from '../../core/projects/project';
import { projectSubjectOf } from '../../documents/projectFacts';
import { printProjectPdf } from '../../services/pdf/printProjectPdf';
import { PdfPreview } from './PdfPreview';
import { useReport, type ReportSetup } from './useReport';

async function projectPdf(project: Project, { device, checkpoint, ...page }: ReportSetup) {
  const job = { ...page, ...projectSubjectOf(project, device, page.locale) };
  const { photosLeftOut, ...shown } = await printProjectPdf(job, checkpoint);
  return { shown, photosLeftOut };
}

export function ProjectReportScreen() {
  return <PdfPreview report={{ progress: 0, ...useReport(useProjectEditor().current, projectPdf) }} />;
}
