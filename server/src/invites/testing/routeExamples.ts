import { inviteRoutes } from '@mesura/domain/invites';
import { createNutritionist, invitePatient } from '../../../../dev/testing';
import { PATIENTS } from '../../http/testing/callers';

async function createInput({ server }) {
  const { inviteCode } = await invitePatient(await createNutritionist(server.url));
  return { body: { code: inviteCode, confirmTransfer: true } };
}

export const routeExamples = [
  { route: inviteRoutes.preview, allowed: PATIENTS, createInput },
  { route: inviteRoutes.redeem, allowed: PATIENTS, createInput },
];
