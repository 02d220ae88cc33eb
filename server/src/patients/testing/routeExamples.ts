import { patientRoutes } from '@mesura/domain/patients';
import { invitePatient } from '../../../../dev/testing';
import {
  NUTRITIONISTS,
  RECORD_PRACTICE,
  RECORD_READERS,
  RECORD_WRITERS,
  SUBSCRIBED_NUTRITIONISTS,
} from '../../http/testing/callers';

export const routeExamples = [
  { route: patientRoutes.list, allowed: NUTRITIONISTS },
  {
    route: patientRoutes.create,
    allowed: SUBSCRIBED_NUTRITIONISTS,
    createInput: () => ({ body: { name: 'Tom Becker' } }),
  },
  { route: patientRoutes.get, allowed: RECORD_READERS },
  { route: patientRoutes.update, allowed: RECORD_WRITERS, createInput: () => ({ body: { phone: '600 000 000' } }) },
  {
    route: patientRoutes.invite,
    allowed: RECORD_WRITERS,
    createInput: async ({ nutritionist }) => ({ params: { id: (await invitePatient(nutritionist)).id } }),
  },
  { route: patientRoutes.unlink, allowed: RECORD_PRACTICE },
  { route: patientRoutes.listHistory, allowed: RECORD_READERS },
];
