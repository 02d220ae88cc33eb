import { accountRoutes } from '@mesura/domain/accounts';
import { inviteRoutes } from '@mesura/domain/invites';
import { patientRoutes } from '@mesura/domain/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLinkedPatient, createNutritionist, setUpTestServer } from '../../../dev/testing';
import { buildEntry, fetchEntries, syncEntries } from '../diary/testing/diaryFixtures';

const server = setUpTestServer();

describe('an account that was unlinked with its diary and is invited again', () => {
  let nutritionist;
  let patient;
  let params;
  let entry;
  let code;

  beforeEach(async () => {
    nutritionist = await createNutritionist(server.url);
    patient = await createLinkedPatient(nutritionist);
    params = { id: patient.patientId };
    entry = buildEntry();
    await syncEntries(patient, [entry]);
    await nutritionist.call(patientRoutes.update, { params, body: { name: 'Ana Ruiz López' } });
    await nutritionist.call(patientRoutes.unlink, { params });
    code = (await nutritionist.call(patientRoutes.invite, { params })).inviteCode;
  });

  function redeemCode() {
    return patient.call(inviteRoutes.redeem, { body: { code, confirmTransfer: true } });
  }

  test('links to the invited record', async () => {
    expect(await redeemCode()).toEqual({ patientId: params.id });
    expect((await patient.call(accountRoutes.get)).patientId).toBe(params.id);
  });

  test("does not change the record's name", async () => {
    await redeemCode();
    expect((await nutritionist.call(patientRoutes.list)).items).toMatchObject([{ name: 'Ana Ruiz López' }]);
  });

  test('brings its diary', async () => {
    await redeemCode();
    expect(await fetchEntries(nutritionist, params.id)).toMatchObject([entry]);
  });

  test('shares its diary only after confirming', async () => {
    expect((await patient.send(inviteRoutes.redeem, { body: { code } })).body.code).toBe('transfer_unconfirmed');
  });

  test('keeps the entries that sync while it links', async () => {
    const concurrentEntries = Array.from({ length: 30 }, () => buildEntry());
    const redemption = redeemCode();
    for (const concurrentEntry of concurrentEntries) {
      await syncEntries(patient, [concurrentEntry]);
    }
    await redemption;
    expect(await fetchEntries(nutritionist, params.id)).toMatchObject([entry, ...concurrentEntries]);
  });

  test('can be unlinked again', async () => {
    const { patientId: id } = await redeemCode();
    expect((await nutritionist.call(patientRoutes.unlink, { params: { id } })).status).toBe('unlinked');
  });
});
