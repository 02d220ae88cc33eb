import { patientRoutes } from '@mesura/domain/patients';
import { findUserByEmail } from '@mesura/server/accounts/users';
import {
  createNutritionist,
  expireSubscription,
  invitePatient,
  type SignedInClient,
  transferPatient,
} from '../api/accounts';
import type { DevServer } from '../server/startDevServer';
import { refreshUpcomingVisits, seedAppointments } from './appointments';
import { createPeople } from './createPeople';
import { seedDiary } from './diary';
import { seedEvaluations } from './evaluations';
import { seedGoals } from './goals';
import { seedMeasurements } from './measurements';
import { openDemoSession } from './openDemoSession';
import { DEMO_LOGINS, NUTRITIONISTS } from './people';
import { seedPlans } from './plans';
import { seedRecentPatients } from './recentPatients';
import { seedRecommendations } from './recommendations';
import { seedVisitNotes } from './visitNotes';

const SEED_STEPS = [
  seedEvaluations,
  seedMeasurements,
  seedGoals,
  seedRecommendations,
  seedAppointments,
  seedRecentPatients,
  seedDiary,
  seedPlans,
  seedVisitNotes,
];

const TRANSFER_DAY_OFFSET = -40;

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

async function openSecondPractice(server: DevServer): Promise<SignedInClient> {
  return (
    (await openDemoSession(server, NUTRITIONISTS.diego.email)) ??
    createNutritionist(server.url, { ...NUTRITIONISTS.diego, timeZone })
  );
}

async function seedDemo(server: DevServer): Promise<void> {
  const demo = await createPeople(server, timeZone);
  for (const seedSubject of SEED_STEPS) {
    await seedSubject(demo);
  }
  const diego = await openSecondPractice(server);
  await demo.runAtDayOffset(TRANSFER_DAY_OFFSET, () => transferPatient(demo.patients.iker, diego));
  await expireSubscription(demo.marta);
}

async function issueTransferCode(server: DevServer): Promise<string | null> {
  const diego = await openSecondPractice(server);
  const { items } = await diego.call(patientRoutes.list, { query: { q: 'New patient' } });
  const openInvite = items.find(({ status }) => status === 'pending');
  const { inviteCode } = openInvite
    ? await diego.call(patientRoutes.invite, { params: { id: openInvite.id } })
    : await invitePatient(diego, { name: 'New patient', email: 'new.patient@mesura.test' });
  return inviteCode;
}

/** Seeds the demo on the first start. Every start renews the parts that depend on the current time. */
export async function prepareDemo(server: DevServer): Promise<{ transferCode: string | null }> {
  const demoUsers = await Promise.all(DEMO_LOGINS.map(({ email }) => findUserByEmail(server.services.db, email)));
  if (demoUsers.every((user) => user === undefined)) {
    await seedDemo(server);
  }
  await refreshUpcomingVisits(server);
  return { transferCode: await issueTransferCode(server) };
}
