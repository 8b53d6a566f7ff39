import type { Valuation } from '../../core/valuation';
import { subjectOf } from '../../documents/facts';
import { reportPhotos } from '../../services/pdf/reportPhotos';
import type { Made, ReportSetup } from './useReport';

export async function valuationHtml(valuation: Valuation, setup: ReportSetup): Promise<Made<string>> {
  const [{ buildReport }, photos] = await Promise.all([
    import('../../documents/report/buildReport'),
    reportPhotos(valuation.photos),
  ]);
  return {
    shown: buildReport({ ...setup, ...subjectOf(valuation, setup.device, setup.locale), photos }),
    photosLeftOut: valuation.photos.length - photos.size,
  };
}
