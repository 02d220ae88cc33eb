import { appointmentRoutes } from '@mesura/domain/appointments';
import { noticeRoutes } from '@mesura/domain/notices';
import { beforeEach } from 'vitest';
import { createLinkedPatient, createNutritionist } from '../../../../dev/testing';

/** A Monday, at 08:00 in Madrid. */
const NOW = '2027-03-01T07:00:00.000Z';

/** The Thursday after `NOW`, at 10:00 in Madrid. */
export const VISIT_START = '2027-03-04T09:00:00.000Z';

/** A day after `VISIT_START`. */
export const LATER_START = '2027-03-05T09:00:00.000Z';

/** The Friday before `NOW`. */
export const PAST_START = '2027-02-26T09:00:00.000Z';

/** Before each test, sets the clock to `NOW` and gives the returned object a new `nutritionist` and `patient`. */
export function setUpPractice(server) {
  const createBooking = (overrides) => ({
    body: { patientId: practice.patient.patientId, startsAt: VISIT_START, durationMin: 30, ...overrides },
  });
  const practice = {
    sendBooking: (overrides) => practice.nutritionist.send(appointmentRoutes.create, createBooking(overrides)),
    bookVisit: (overrides) => practice.nutritionist.call(appointmentRoutes.create, createBooking(overrides)),
  };

  beforeEach(async () => {
    server.clock.set(NOW);
    practice.nutritionist = await createNutritionist(server.url);
    practice.patient = await createLinkedPatient(practice.nutritionist);
  });

  return practice;
}

export function sendCancellation(client, { id }) {
  return client.send(appointmentRoutes.cancel, { params: { id } });
}

export function sendMove(client, { id }, startsAt) {
  return client.send(appointmentRoutes.reschedule, { params: { id }, body: { startsAt } });
}

export function sendEdit(client, { id }, body) {
  return client.send(appointmentRoutes.update, { params: { id }, body });
}

export function sendMark(client, { id }, status) {
  return client.send(appointmentRoutes.mark, { params: { id }, body: { status } });
}

export async function listAgenda(nutritionist, query = {}) {
  return (await nutritionist.call(appointmentRoutes.list, { query })).items;
}

export async function listVisits(patient) {
  return (await patient.call(appointmentRoutes.listForPatient, { params: { id: patient.patientId } })).items;
}

export function getInbox(client) {
  return client.call(noticeRoutes.list);
}

export async function listNoticeKinds(client) {
  return (await getInbox(client)).items.map(({ content }) => content.kind);
}
