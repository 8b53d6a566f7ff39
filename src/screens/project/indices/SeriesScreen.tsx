export const SeriesScreen = () => null;
