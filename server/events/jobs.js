export const eventJobs = () => [];
