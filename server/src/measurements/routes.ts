import { measurementRoutes } from '@mesura/domain/measurements';
import { recordAuditEntry } from '../audit/auditEntries';
import { assertStored } from '../db/assertStored';
import { implementRoute, JsonText } from '../http/endpoint';
import { assertNoFutureDate } from '../practices/queries';
import {
  deleteMeasurement,
  getMeasurement,
  insertMeasurement,
  readMeasurementsJson,
  updateMeasurement,
} from './queries';

export const measurementEndpoints = [
  implementRoute(
    measurementRoutes.list,
    async ({ db, params }) => new JsonText(`{"items":${await readMeasurementsJson(db, params.id)}}`),
  ),

  implementRoute(measurementRoutes.create, async ({ db, caller, patient, body, now }) => {
    await assertNoFutureDate(db, caller.userId, { date: body.date }, now);
    const measurement = await insertMeasurement(db, patient.id, body);
    assertStored(measurement, body);
    return measurement;
  }),

  implementRoute(measurementRoutes.update, async ({ db, caller, patient, params, body, now }) => {
    const previous = await getMeasurement(db, patient.id, params.measurementId);
    await assertNoFutureDate(db, caller.userId, { date: body.date }, now);
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'measurementCorrected',
      details: { previous },
      at: now,
    });
    return updateMeasurement(db, previous, body);
  }),

  implementRoute(measurementRoutes.delete, async ({ db, caller, patient, params, now }) => {
    const previous = await getMeasurement(db, patient.id, params.measurementId);
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'measurementRemoved',
      details: { previous },
      at: now,
    });
    await deleteMeasurement(db, previous.id);
  }),
];
