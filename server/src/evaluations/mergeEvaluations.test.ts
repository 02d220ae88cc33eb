import { evaluationRoutes } from '@mesura/domain/evaluations';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../dev/testing';
import { prepareTransfer } from '../transfers/testing/prepareTransfer';
import { addEvaluation } from './testing/addEvaluation';

const server = setUpTestServer();
let transfer;

beforeEach(async () => {
  transfer = await prepareTransfer(server);
  await addEvaluation(transfer.oldNutritionist, transfer.ownRecordId, {
    clinicalHistory: { conditions: 'Asthma', medications: 'Salbutamol', allergies: 'Kiwi', allergens: ['peanut'] },
  });
});

function addInvitedEvaluation(clinicalHistory) {
  return addEvaluation(transfer.newNutritionist, transfer.invitedRecordId, { clinicalHistory });
}

async function listVersionsAfterTransfer() {
  await transfer.confirmTransfer();
  return (await transfer.newNutritionist.call(evaluationRoutes.list, { params: { id: transfer.ownRecordId } })).items;
}

test('the version in force joins the allergies, conditions and medications of both records', async () => {
  await addInvitedEvaluation({ conditions: 'Gout', allergies: 'Latex', allergens: ['milk', 'peanut'] });
  const [current] = await listVersionsAfterTransfer();
  expect(current.clinicalHistory).toMatchObject({
    conditions: 'Asthma\nGout',
    medications: 'Salbutamol',
    allergies: 'Kiwi\nLatex',
    allergens: ['peanut', 'milk'],
  });
});

test('one version is added, and both originals stay', async () => {
  await addInvitedEvaluation({});
  expect((await listVersionsAfterTransfer()).map(({ isTransferMerge }) => isTransferMerge)).toEqual([
    true,
    false,
    false,
  ]);
});

test('no version is added when only one record has an evaluation', async () => {
  expect(await listVersionsAfterTransfer()).toHaveLength(1);
});

test('a joined text is kept whole beyond the input limit', async () => {
  const medications = 'a'.repeat(4000);
  await addInvitedEvaluation({ medications });
  const [current] = await listVersionsAfterTransfer();
  expect(current.clinicalHistory.medications).toBe(`Salbutamol\n${medications}`);
});
