import type { Job } from '../jobs/job';

export const noticeJobs: Job[] = [];
