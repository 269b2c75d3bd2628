export const accountJobs = () => [];
