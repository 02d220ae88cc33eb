import { inviteRoutes } from '@mesura/domain/invites';
import { getUser } from '../accounts/users';
import { listFutureAppointments } from '../appointments/cancelFutureAppointments';
import { implementRoute } from '../http/endpoint';
import { lockInvite, runInviteAttempt } from './lockInvite';
import { redeemInvite } from './redeemInvite';

export const inviteEndpoints = [
  implementRoute(inviteRoutes.preview, ({ db, caller, body, clientAddress, now }) =>
    runInviteAttempt(db, { email: caller.email, clientAddress, now }, async (transaction) => {
      const { ownRecord, nutritionistId, practice } = await lockInvite(transaction, caller.userId, body.code, now);
      const nutritionist = await getUser(transaction, nutritionistId);
      const visits = ownRecord ? await listFutureAppointments(transaction, ownRecord.id, now) : [];
      return {
        nutritionistName: nutritionist.name,
        practiceName: practice.practiceName,
        cancelledVisits: visits.map(({ startsAt }) => ({ startsAt })),
      };
    }),
  ),

  implementRoute(inviteRoutes.redeem, ({ db, caller, body, clientAddress, now }) =>
    runInviteAttempt(db, { email: caller.email, clientAddress, now }, async (transaction) => ({
      patientId: await redeemInvite(transaction, caller, body, now),
    })),
  ),
];
