import type { PaperSize } from '../../core/settings';

/** In points, whole because Android's printer takes integers. */
export const PAPER: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const PAGE_MARGIN = 48;
