import { measurementRoutes } from '@mesura/domain/measurements';

export const VALID_MEASUREMENT = { date: '2024-03-01', weightKg: 70, heightCm: 175 };

export function addMeasurement(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(measurementRoutes.create, {
    params: { id: patientId },
    body: { ...VALID_MEASUREMENT, ...overrides },
  });
}
