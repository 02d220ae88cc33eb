import type { Job } from '../jobs/job';

export const deleteExpiredNoticesJob: Job = {
  name: 'deleteExpiredNotices',
  schedule: '27 3 * * *',
  async run(_payload, { db, clock }) {
    await db.deleteFrom('notices').where('expiresAt', '<', clock.now().toISOString()).execute();
  },
};
