export const SeriesPreviewScreen = () => null;
