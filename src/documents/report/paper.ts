import type { PaperSize } from '../../core/settings';

/** In points, whole because Android's printer takes integers. */
export const PAPER: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const PAGE_MARGIN = 48;

/** The schedule's type and spacing in points, from which its pages are both set and measured. */
export const SCHEDULE = {
  fontSize: 7.5,
  smallSize: 7,
  lineHeight: 9,
  padding: 1.75,
  band: 3,
  gap: 5,
  rule: 0.75,
};

/** In points. The footer lies in the bottom margin, a gap below the page's content. */
export const FOOTER = { gap: 12, height: 33, fontSize: 8, lineHeight: 10, baseline: 7.5, numberWidth: 48 };
