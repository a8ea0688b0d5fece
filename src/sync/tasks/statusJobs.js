export const planTaskStatusJobs = () => [];
