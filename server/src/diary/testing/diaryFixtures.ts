import { diaryRoutes, targetRoutes } from '@mesura/domain/diary';
import { v7 as generateOrderedUuid } from 'uuid';

export const VALID_TARGET = { startDate: '2024-03-01', dailyKcal: 2000 };

export function buildEntry(overrides = {}) {
  return {
    id: generateOrderedUuid(),
    date: '2024-03-01',
    meal: 'lunch',
    foodName: 'rice',
    grams: 150,
    kcal: 195,
    editedAt: '2024-03-01T13:00:00.000Z',
    ...overrides,
  };
}

export async function syncEntries(patient, entries) {
  return (await patient.call(diaryRoutes.sync, { body: { entries } })).results;
}

export async function fetchEntries(client, patientId = client.patientId, query = {}) {
  return (await client.call(diaryRoutes.list, { params: { id: patientId }, query })).items;
}

export function addTarget(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(targetRoutes.create, { params: { id: patientId }, body: { ...VALID_TARGET, ...overrides } });
}
