export const chatJobs = () => [];
