import { measurementRoutes } from '@mesura/domain/measurements';
import { RECORD_READERS, RECORD_WRITERS } from '../../http/testing/callers';
import { addMeasurement, VALID_MEASUREMENT } from './addMeasurement';

async function createMeasurementParams({ nutritionist, params }) {
  const measurement = await addMeasurement(nutritionist, params.id);
  return { ...params, measurementId: measurement.id };
}

export const routeExamples = [
  { route: measurementRoutes.list, allowed: RECORD_READERS },
  { route: measurementRoutes.create, allowed: RECORD_WRITERS, createInput: () => ({ body: VALID_MEASUREMENT }) },
  {
    route: measurementRoutes.update,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({ params: await createMeasurementParams(scenario), body: { weightKg: 71 } }),
  },
  {
    route: measurementRoutes.delete,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({ params: await createMeasurementParams(scenario) }),
  },
];
