import { inviteRoutes } from '@mesura/domain/invites';
import { createLinkedPatient, createNutritionist, invitePatient } from '../../../../dev/testing';

/** Creates a patient of one practice who has an open invite from another. */
export async function prepareTransfer(server) {
  const oldNutritionist = await createNutritionist(server.url);
  const newNutritionist = await createNutritionist(server.url, { name: 'Diego Sol' });
  const patient = await createLinkedPatient(oldNutritionist);
  const invitedRecord = await invitePatient(newNutritionist, { email: patient.user.email });
  return {
    oldNutritionist,
    newNutritionist,
    ownRecordId: patient.patientId,
    invitedRecordId: invitedRecord.id,
    confirmTransfer: () =>
      patient.call(inviteRoutes.redeem, { body: { code: invitedRecord.inviteCode, confirmTransfer: true } }),
  };
}
