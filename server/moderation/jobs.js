export const moderationJobs = () => [];
