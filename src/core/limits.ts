const MEGABYTE = 1024 * 1024;

/** What the app accepts. Each applies at entry, so that whatever it exports can be imported. */
export const LIMITS = {
  /** Every figure is below this. */
  amount: 1e13,
  comparables: 2000,
  costLines: 200,
  /** More than there are currencies. */
  exchangeRates: 200,
  assets: 20_000,
  classes: 500,
  indexSeries: 50,
  indexPoints: 2400,
  technicalDetails: 50,
  photos: 10,
  figureLength: 40,
  lineLength: 200,
  longTextLength: 10_000,
  photoEdgePixels: 1600,
  logoEdgePixels: 600,
  /** In base64. Every complete valuation keeps a copy of the logo that it was signed under. */
  logoLength: 100_000,
  /** A picture is decoded whole before it is made smaller, at four bytes a pixel. */
  pictureMegapixels: 50,
  exportFileBytes: 1024 * MEGABYTE,
  /** An export file up to this size imports however it was re-saved. */
  resavedExportBytes: 25 * MEGABYTE,
  exportLineBytes: 8 * MEGABYTE,
  /** Only lines and columns that hold something count. */
  tableLines: 25_000,
  tableColumns: 200,
  /** Characters in one line of a table written as text. */
  tableLineLength: 250_000,
  tableBytes: 10 * MEGABYTE,
  tableUnpackedBytes: 50 * MEGABYTE,
} as const;
