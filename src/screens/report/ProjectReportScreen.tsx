export const ProjectReportScreen = () => null;
