export const importJobs = () => [];
