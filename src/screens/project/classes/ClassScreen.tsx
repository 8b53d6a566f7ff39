export const ClassScreen = () => null;
