export const marketJobs = () => [];
