import { goalRoutes } from '@mesura/domain/goals';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../dev/testing';
import { addMeasurement } from '../measurements/testing/addMeasurement';
import { prepareTransfer } from '../transfers/testing/prepareTransfer';
import { addGoal } from './testing/addGoal';

const server = setUpTestServer();
let transfer;

beforeEach(async () => {
  transfer = await prepareTransfer(server);
  await addGoal(transfer.oldNutritionist, transfer.ownRecordId, { targetValue: 70 });
});

async function listStatusesAfterTransfer(newGoal) {
  await addGoal(transfer.newNutritionist, transfer.invitedRecordId, newGoal);
  await transfer.confirmTransfer();
  const { items } = await transfer.newNutritionist.call(goalRoutes.list, { params: { id: transfer.ownRecordId } });
  return items.map(({ status }) => status);
}

test("the new nutritionist's active goal replaces the one for the same metric, which stays in history", async () => {
  expect(await listStatusesAfterTransfer({ targetValue: 65 })).toEqual(['dropped', 'active']);
});

test('goals for different metrics both stay active', async () => {
  expect(await listStatusesAfterTransfer({ metric: 'waistCm' })).toEqual(['active', 'active']);
});

test('an achieved goal stays achieved', async () => {
  await addMeasurement(transfer.oldNutritionist, transfer.ownRecordId, { weightKg: 70 });
  expect(await listStatusesAfterTransfer({ targetValue: 65 })).toEqual(['achieved', 'active']);
});

test("the old practice's last weight does not achieve a goal that was set before the new practice's weigh-in", async () => {
  const { oldNutritionist, newNutritionist, ownRecordId, invitedRecordId } = transfer;
  await addMeasurement(oldNutritionist, ownRecordId, { date: '2020-01-01', weightKg: 70 });
  await addGoal(newNutritionist, invitedRecordId, { startValue: 85, targetValue: 75 });
  await addMeasurement(newNutritionist, invitedRecordId, { date: '2024-01-01', weightKg: 85 });
  await transfer.confirmTransfer();
  const { items } = await newNutritionist.call(goalRoutes.list, { params: { id: ownRecordId } });
  expect(items.at(-1).status).toBe('active');
});
