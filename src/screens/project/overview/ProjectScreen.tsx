export const ProjectScreen = () => null;
