export const ProjectResultsScreen = () => null;
