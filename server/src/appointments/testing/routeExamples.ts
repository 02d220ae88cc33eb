import { appointmentRoutes } from '@mesura/domain/appointments';
import { bookVisitInHours, getSlotInHours, openAllHours } from '../../../../dev/api/appointments';
import { NUTRITIONISTS, RECORD_READERS, RECORD_WRITERS } from '../../http/testing/callers';

const PARTICIPANTS = [...RECORD_WRITERS, 'patient'];

/** Books a visit `hourOffset` hours from now, and builds the request from its id. */
function createVisitInput(hourOffset, buildInput) {
  return async ({ nutritionist, patient }) =>
    buildInput((await bookVisitInHours(nutritionist, patient.patientId, hourOffset)).id);
}

export const routeExamples = [
  { route: appointmentRoutes.list, allowed: NUTRITIONISTS, createInput: createVisitInput(48, () => ({ query: {} })) },
  { route: appointmentRoutes.listUnmarked, allowed: NUTRITIONISTS, createInput: createVisitInput(-48, () => ({})) },
  { route: appointmentRoutes.listForPatient, allowed: RECORD_READERS },
  {
    route: appointmentRoutes.listSlots,
    allowed: RECORD_READERS,
    createInput: createVisitInput(48, (appointmentId) => ({ query: { appointmentId } })),
  },
  {
    route: appointmentRoutes.create,
    allowed: RECORD_WRITERS,
    async createInput({ nutritionist, patient }) {
      await openAllHours(nutritionist);
      return { body: { patientId: patient.patientId, startsAt: getSlotInHours(48), durationMin: 30 } };
    },
  },
  {
    route: appointmentRoutes.update,
    allowed: RECORD_WRITERS,
    createInput: createVisitInput(48, (id) => ({ params: { id }, body: { durationMin: 45 } })),
  },
  {
    route: appointmentRoutes.reschedule,
    allowed: PARTICIPANTS,
    createInput: createVisitInput(48, (id) => ({ params: { id }, body: { startsAt: getSlotInHours(72) } })),
  },
  {
    route: appointmentRoutes.cancel,
    allowed: PARTICIPANTS,
    createInput: createVisitInput(48, (id) => ({ params: { id } })),
  },
  {
    route: appointmentRoutes.mark,
    allowed: RECORD_WRITERS,
    createInput: createVisitInput(-48, (id) => ({ params: { id }, body: { status: 'done' } })),
  },
];
