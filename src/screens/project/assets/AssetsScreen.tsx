export const AssetsScreen = () => null;
