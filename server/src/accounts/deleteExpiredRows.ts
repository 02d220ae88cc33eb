import type { Job } from '../jobs/job';
import { getIdleCutoff } from './sessions';

export const deleteExpiredRowsJob: Job = {
  name: 'deleteExpiredRows',
  schedule: '17 3 * * *',
  async run(_payload, { db, clock }) {
    const now = clock.now();
    await db.deleteFrom('sessions').where('lastUsedAt', '<', getIdleCutoff(now)).execute();
    await db.deleteFrom('passwordResets').where('expiresAt', '<', now.toISOString()).execute();
    await db.deleteFrom('throttles').where('expiresAt', '<', now.toISOString()).execute();
  },
};
