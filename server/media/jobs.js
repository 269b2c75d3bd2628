export const mediaJobs = () => [];
