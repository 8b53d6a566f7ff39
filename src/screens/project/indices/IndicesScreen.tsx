export const IndicesScreen = () => null;
