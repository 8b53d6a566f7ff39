import { fromBase64 } from '@exodus/bytes/base64.js';
import { useProjectEditor } from '../../context/workspace';
import type { Project } from '../../core/projects/project';
import { projectSubjectOf } from '../../documents/projectFacts';
import { annexPhoto } from '../../services/pdf/annexPhoto';
import { HtmlPreview } from './HtmlPreview';
import { useReport, type ReportSetup } from './useReport';

/** A page holds a blob's picture once, and one that is written into it several times over. */
const photoAddressUntil =
  (signal: AbortSignal): typeof annexPhoto =>
  async (...photo) => {
    const base64 = await annexPhoto(...photo);
    if (!base64 || signal.aborted) return null;
    const address = URL.createObjectURL(new Blob([fromBase64(base64)], { type: 'image/jpeg' }));
    signal.addEventListener('abort', () => URL.revokeObjectURL(address));
    return address;
  };

async function projectHtml(project: Project, { device, checkpoint, signal, ...setup }: ReportSetup) {
  const { pacedProjectReport } = await import('../../documents/report/project/reportParts');
  const job = { ...setup, ...projectSubjectOf(project, device, setup.locale), hasBlobPhotos: true };
  const { page, photosLeftOut } = await pacedProjectReport(job, photoAddressUntil(signal), checkpoint);
  return { shown: page, photosLeftOut };
}

export function ProjectReportScreen() {
  return <HtmlPreview report={{ progress: 0, ...useReport(useProjectEditor().current, projectHtml) }} />;
}
