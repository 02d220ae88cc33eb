import { recommendationRoutes } from '@mesura/domain/recommendations';
import { recordAuditEntry } from '../audit/auditEntries';
import { assertStored } from '../db/assertStored';
import { implementRoute } from '../http/endpoint';
import {
  correctRecommendation,
  deleteRecommendation,
  getRecommendation,
  listRecommendations,
  publishRecommendation,
} from './queries';

export const recommendationEndpoints = [
  implementRoute(recommendationRoutes.list, async ({ db, params }) => ({
    items: await listRecommendations(db, params.id),
  })),

  implementRoute(recommendationRoutes.create, async ({ db, caller, patient, body, now }) => {
    const recommendation = await publishRecommendation(db, patient, body, { author: caller, now });
    assertStored(recommendation, body);
    return recommendation;
  }),

  implementRoute(recommendationRoutes.update, async ({ db, caller, patient, params, body, now }) => {
    const previous = await getRecommendation(db, patient.id, params.recommendationId);
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'recommendationCorrected',
      details: { previous },
      at: now,
    });
    return correctRecommendation(db, previous.id, body, { author: caller, now });
  }),

  implementRoute(recommendationRoutes.delete, async ({ db, caller, patient, params, now }) => {
    const previous = await getRecommendation(db, patient.id, params.recommendationId);
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'recommendationRemoved',
      details: { previous },
      at: now,
    });
    await deleteRecommendation(db, previous.id);
  }),
];
