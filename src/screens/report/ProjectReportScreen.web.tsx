import { useProjectEditor } from '../../context/workspace';
import type { Project } from '../../core/projects/project';
import { projectSubjectOf } from '../../documents/projectFacts';
import { annexPhoto } from '../../services/pdf/annexPhoto';
import { HtmlPreview } from './HtmlPreview';
import { useReport, type ReportSetup } from './useReport';

async function projectHtml(project: Project, { device, checkpoint, ...page }: ReportSetup) {
  const [{ buildProjectReport }, { annexPhotos }] = await Promise.all([
    import('../../documents/report/project/buildProjectReport'),
    import('../../documents/report/project/photoAnnex'),
  ]);
  const subject = projectSubjectOf(project, device, page.locale);
  const listed = annexPhotos(subject);
  const photos = new Map<string, string>();
  for (const [i, photo] of listed.entries()) {
    const base64 = await annexPhoto(photo, listed.length);
    if (base64) photos.set(photo.id, base64);
    await checkpoint((i + 1) / listed.length);
  }
  return {
    shown: buildProjectReport({ ...page, ...subject, photos }),
    photosLeftOut: listed.length - photos.size,
  };
}

export function ProjectReportScreen() {
  return <HtmlPreview report={{ progress: 0, ...useReport(useProjectEditor().current, projectHtml) }} />;
}
